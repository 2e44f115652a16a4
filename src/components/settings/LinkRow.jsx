import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP, TOUCH_TARGET } from '../../config/layout';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import MutedText from '../common/MutedText';
import Tappable from '../common/Tappable';

/** A row that leads to another screen. */
export default function LinkRow({ icon, label, detail, onPress }) {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile name={icon} />
      <View style={styles.words}>
        <Text variant="titleMedium">{label}</Text>
        <MutedText>{detail}</MutedText>
      </View>
      <Glyph name="chevron-right" size={24} color={colors.primary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    gap: GAP,
  },
  words: { flex: 1 },
});
