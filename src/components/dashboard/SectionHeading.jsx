import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { shallowEqual, useSelector } from 'react-redux';
import { TOUCH_TARGET } from '../../config/layout';
import { createWorstSelector } from '../../store/selectors/panels';
import { countOf } from '../../utils/countOf';
import { LOOKS, lookOf } from '../../utils/panelWords';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import Tappable from '../common/Tappable';
import StateBadge from '../panels/StateBadge';

/** A section's name and the worst state inside it. A tap folds it away. */
function SectionHeading({ section, panels, onToggle }) {
  const { colors } = useTheme();
  const selectWorst = useMemo(() => createWorstSelector(panels), [panels]);
  const worst = useSelector(selectWorst, shallowEqual);
  const { name, collapsed } = section;
  const state = worst ? `, ${LOOKS[lookOf(worst)].word.toLowerCase()}` : '';

  return (
    <Tappable
      accessibilityLabel={`${name} section${state}`}
      aria-expanded={!collapsed}
      onPress={() => onToggle(section)}
      style={styles.heading}
    >
      <View style={styles.words}>
        <Text
          variant="titleMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={1.6}
          style={[styles.name, { color: colors.primary }]}
        >
          {name}
        </Text>
        {worst && <StateBadge look={lookOf(worst)} size={13} maxScale={1.6} />}
      </View>
      {collapsed && (
        <MutedText maxFontSizeMultiplier={1.3}>
          {countOf(panels.length, 'panel')}
        </MutedText>
      )}
      <Glyph
        name={collapsed ? 'chevron-down' : 'chevron-up'}
        size={22}
        color={colors.onSurfaceVariant}
      />
    </Tappable>
  );
}

export default memo(SectionHeading);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    padding: 4,
    gap: 8,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  name: { flexShrink: 1, fontWeight: '700' },
});
