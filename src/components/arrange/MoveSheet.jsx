import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/layout';
import { panelsBySection, stepsFrom } from '../../utils/arrangement';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import OptionRow from '../common/OptionRow';
import OptionSheet from '../common/OptionSheet';
import Tappable from '../common/Tappable';
import SectionNameDialog from './SectionNameDialog';

const STEP_LOOKS = {
  first: { icon: 'arrow-collapse-up', word: 'Start' },
  earlier: { icon: 'arrow-up', word: 'Earlier' },
  later: { icon: 'arrow-down', word: 'Later' },
  last: { icon: 'arrow-collapse-down', word: 'End' },
};

/** Moves a panel by taps: `onPlace(index)` in its section, or `onMove(sectionId)`. */
export default function MoveSheet({
  dashboard,
  panel,
  onPlace,
  onMove,
  onCancel,
}) {
  const { colors } = useTheme();
  const [isNaming, setIsNaming] = useState(false);
  const siblings = panelsBySection(dashboard).get(panel.sectionId);
  const steps = stepsFrom(siblings.indexOf(panel), siblings.length);
  const others = dashboard.sections.filter(({ id }) => id !== panel.sectionId);

  if (isNaming) {
    return <SectionNameDialog onSaved={onMove} onCancel={onCancel} />;
  }
  return (
    <OptionSheet title={`Move “${panel.label}”`} onCancel={onCancel}>
      {steps.length > 0 && <MutedText>Within its section</MutedText>}
      <View style={styles.steps}>
        {steps.map(({ name, label, to }) => (
          <Tappable
            key={name}
            aria-label={label}
            onPress={() => onPlace(to)}
            style={[styles.step, { backgroundColor: colors.surface }]}
          >
            <Glyph name={STEP_LOOKS[name].icon} color={colors.secondary} />
            <Text variant="labelLarge" maxFontSizeMultiplier={1.3}>
              {STEP_LOOKS[name].word}
            </Text>
          </Tappable>
        ))}
      </View>
      <MutedText>To another section</MutedText>
      {others.map(({ id, name }) => (
        <OptionRow
          key={id}
          icon="folder-move-outline"
          label={name}
          onPress={() => onMove(id)}
        />
      ))}
      <OptionRow
        icon="plus"
        label="New section…"
        onPress={() => setIsNaming(true)}
      />
    </OptionSheet>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginBottom: 4, gap: 8 },
  step: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 8,
    gap: 2,
    borderRadius: CARD_RADIUS,
  },
});
