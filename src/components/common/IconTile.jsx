import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/layout';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import Glyph from './Glyph';

const NARROWEST_SCREEN = 220;

/** The icon at the start of a row. It gives way where large text needs the width. */
export default function IconTile({ name }) {
  const { colors } = useTheme();
  const { scaledWidth } = useScreenSize();
  if (scaledWidth < NARROWEST_SCREEN) {
    return null;
  }
  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Glyph name={name} size={22} color={colors.onPrimaryContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 9, borderRadius: CARD_RADIUS },
});
