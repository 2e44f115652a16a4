import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import StateBox from './StateBox';

// A charger has dozens of error codes.
const SHOWN_AT_FIRST = 12;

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

const styles = StyleSheet.create({
  states: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
