import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_HEIGHT } from '../../utils/chart/layout';
import ChartLabel from './ChartLabel';

// Wider than the space between two, so that no language's label is cut.
const TIME_WIDTH = 112;

/** The values and times of a `chartLayout`, to lay over its canvas. */
function AxisLabels({ layout }) {
  const height = LABEL_HEIGHT * layout.textScale;

  return (
    <View aria-hidden style={styles.layer}>
      {layout.valueTicks.map(({ value, label, y }) => (
        <ChartLabel
          key={value}
          style={[
            styles.label,
            { top: y - height / 2, right: layout.width - layout.labelWidth },
          ]}
        >
          {label}
        </ChartLabel>
      ))}
      {layout.timeTicks.map(({ at, label, x }) => (
        <ChartLabel
          key={at}
          style={[
            styles.label,
            styles.time,
            { left: x - TIME_WIDTH / 2, width: TIME_WIDTH },
          ]}
        >
          {label}
        </ChartLabel>
      ))}
    </View>
  );
}

export default memo(AxisLabels);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute' },
  time: { bottom: 0, textAlign: 'center' },
});
