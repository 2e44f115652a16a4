import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import Tappable from '../common/Tappable';

// A charger has dozens of error codes.
const SHOWN_AT_FIRST = 12;
const BOX_WIDTH = 140;

/** Picks which `states`, `[{word, codes}]`, are critical. `value` holds their codes. */
export default function StatesCard({ states, value, onChange }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? states : states.slice(0, SHOWN_AT_FIRST);
  const isChosen = codes => codes.some(code => value.includes(code));

  function toggle(codes) {
    const others = value.filter(code => !codes.includes(code));
    onChange(
      isChosen(codes) ? others : [...others, ...codes].sort((a, b) => a - b),
    );
  }

  return (
    <Card title="States to watch for">
      <MutedText>
        The panel turns critical in the states that you tick.
      </MutedText>
      <View style={styles.states}>
        {shown.map(({ word, codes }) => (
          <StateBox
            key={word}
            word={word}
            isChosen={isChosen(codes)}
            onPress={() => toggle(codes)}
          />
        ))}
      </View>
      {shown.length < states.length && (
        <ActionButton mode="text" onPress={() => setShowsAll(true)}>
          {`Show all ${states.length} states`}
        </ActionButton>
      )}
    </Card>
  );
}

function StateBox({ word, isChosen, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = isChosen ? colors.critical : colors.primary;
  const fill = {
    backgroundColor: isChosen ? colors.criticalSurface : colors.background,
    borderColor: isChosen ? colors.critical : colors.outlineVariant,
  };
  return (
    <Tappable
      role="checkbox"
      aria-label={word}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.box, fill, { flexBasis: BOX_WIDTH * fontScale }]}
    >
      <Glyph
        name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={color}
      />
      <Text variant="labelLarge" style={[styles.word, { color }]}>
        {word}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  states: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  box: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
    gap: 8,
    borderWidth: 1,
    borderRadius: 12,
  },
  word: { flexShrink: 1 },
});
