import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';

const DIAL_SIZE = 72;

/** A compass face whose arrow points `bearing` degrees from north. */
export default function BearingDial({ bearing, color }) {
  const { colors } = useTheme();
  const face = {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
  };
  return (
    <View aria-hidden style={[styles.dial, face]}>
      <MutedText
        variant="labelSmall"
        allowFontScaling={false}
        style={styles.north}
      >
        N
      </MutedText>
      <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
        <Glyph name="navigation" size={32} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: DIAL_SIZE / 2,
    borderWidth: 1,
  },
  north: { position: 'absolute', top: 1 },
});
