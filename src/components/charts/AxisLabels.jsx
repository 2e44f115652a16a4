import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_HEIGHT } from '../../utils/chart/layout';
import MutedText from '../common/MutedText';
import { LARGEST_TEXT_SCALE } from './marks';

// Wider than the space between two, so that no language's label is cut.
const TIME_WIDTH = 112;

/** The values and times of a `chartLayout`, to lay over its canvas. */
function AxisLabels({ layout }) {
  const height = LABEL_HEIGHT * layout.textScale;

  return (
    <View aria-hidden style={styles.layer}>
      {layout.valueTicks.map(({ value, label, y }) => (
        <MutedText
          key={value}
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          style={[
            styles.label,
            { top: y - height / 2, right: layout.width - layout.labelWidth },
          ]}
        >
          {label}
        </MutedText>
      ))}
      {layout.timeTicks.map(({ at, label, x }) => (
        <MutedText
          key={at}
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          style={[
            styles.label,
            styles.time,
            { left: x - TIME_WIDTH / 2, width: TIME_WIDTH },
          ]}
        >
          {label}
        </MutedText>
      ))}
    </View>
  );
}

export default memo(AxisLabels);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    letterSpacing: 0,
    fontVariant: ['tabular-nums'],
  },
  time: { bottom: 0, textAlign: 'center' },
});
