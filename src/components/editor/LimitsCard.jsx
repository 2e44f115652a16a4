import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../config/layout';
import Card from '../common/Card';
import FormField from '../common/FormField';
import MutedText from '../common/MutedText';

const RANGE = [
  { name: 'min', label: 'Minimum', next: 'max' },
  { name: 'max', label: 'Maximum', next: 'warnLow' },
];
const WARNING = [
  { name: 'warnLow', label: 'Warning low', next: 'warnHigh' },
  { name: 'warnHigh', label: 'Warning high', next: 'critLow' },
];
const CRITICAL = [
  { name: 'critLow', label: 'Critical low', next: 'critHigh' },
  { name: 'critHigh', label: 'Critical high' },
];

const FIELD_WIDTH = 136;

/** The range and the four thresholds, all in the panel's unit. */
export default function LimitsCard({ form, anchor }) {
  const { fontScale } = useWindowDimensions();
  const unit =
    form.info.format === 'duration' ? 'hours' : form.draft.unit.trim();
  // On iOS 'numeric' is the decimal pad, which has no minus. Android's has one.
  const keyboardType =
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

  const pair = fields => (
    <View style={styles.pair}>
      {fields.map(({ name, label, next }) => (
        <View
          key={name}
          ref={anchor(name)}
          collapsable={false}
          style={[styles.field, { flexBasis: FIELD_WIDTH * fontScale }]}
        >
          <FormField
            control={form.control}
            name={name}
            label={label}
            keyboardType={keyboardType}
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint={next ? 'next' : 'done'}
            submitBehavior={next ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => next && form.setFocus(next)}
          />
        </View>
      ))}
    </View>
  );

  return (
    <Card title={unit ? `Range and limits in ${unit}` : 'Range and limits'}>
      {pair(RANGE)}
      <MutedText>
        The panel changes state at or past a limit. Leave blank the ones you do
        not need.
      </MutedText>
      {pair(WARNING)}
      {pair(CRITICAL)}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  field: { flexGrow: 1, flexShrink: 1 },
});
