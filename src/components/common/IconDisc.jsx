import { StyleSheet, View } from 'react-native';
import Glyph from './Glyph';

/** A `Glyph` on a circle of the colour `ground`. */
export default function IconDisc({ diameter, ground, style, ...glyph }) {
  const circle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: ground,
  };
  return (
    <View style={[styles.disc, circle, style]}>
      <Glyph {...glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
