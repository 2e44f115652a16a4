import { StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';
import Sortable from 'react-native-sortables';
import {
  CARD_RADIUS,
  CARD_SHADOW,
  GAP,
  TOUCH_TARGET,
} from '../../config/layout';
import { countOf } from '../../utils/countOf';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import { stepActions } from './stepActions';

/** The section at `index` of `count`, inside a sortable grid. */
export default function SectionRow({
  section,
  panelCount,
  index,
  count,
  onPlace,
  onRename,
  onDelete,
}) {
  const { colors } = useTheme();
  const size = countOf(panelCount, 'panel');

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Sortable.Handle style={styles.handle}>
        <Glyph name="drag" size={24} color={colors.outline} />
        <View
          accessible
          testID="section-row"
          aria-label={`${section.name}, ${size}, ${index + 1} of ${count}`}
          {...stepActions(index, count, onPlace)}
          style={styles.words}
        >
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={1.5}
            style={styles.name}
          >
            {section.name}
          </Text>
          <MutedText maxFontSizeMultiplier={1.5}>{size}</MutedText>
        </View>
      </Sortable.Handle>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={`Rename ${section.name}`}
        iconColor={colors.primary}
        onPress={onRename}
        style={styles.button}
      />
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={`Delete ${section.name}`}
        iconColor={colors.primary}
        onPress={onDelete}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    boxShadow: CARD_SHADOW,
  },
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: GAP,
    paddingLeft: 8,
    gap: 8,
  },
  words: { flex: 1 },
  name: { fontWeight: '700' },
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
