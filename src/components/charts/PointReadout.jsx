import { StyleSheet, View } from 'react-native';
import { pointTime } from '../../utils/chart/timeAxis';
import { spreadLabel } from '../../utils/chart/words';
import { valueLabel } from '../../utils/formatValue';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';
import { LARGEST_TEXT_SCALE } from './marks';

const ONE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: LARGEST_TEXT_SCALE,
};

/**
 * The touched point in words, above the finger, or else the axis's unit and a
 * hint. Both are one height, so that the chart holds still.
 */
export default function PointReadout({
  point,
  series,
  info,
  panel,
  textScale,
}) {
  const size = { height: 38 * textScale };

  if (!point) {
    return (
      <View aria-hidden style={[styles.hint, size]}>
        <MutedText variant="labelMedium" {...ONE_LINE}>
          {panel.unit}
        </MutedText>
        <MutedText variant="bodySmall" {...ONE_LINE}>
          Touch to read a point
        </MutedText>
      </View>
    );
  }

  const mean = valueLabel(point.mean, info, panel);
  const spread = spreadLabel(point.min, point.max, info, panel);
  return (
    <View accessible testID="chart-point" style={[styles.point, size]}>
      <NumberText variant="titleSmall" {...ONE_LINE}>
        {spread === mean ? mean : `${mean} (${spread})`}
      </NumberText>
      <MutedText variant="bodySmall" {...ONE_LINE}>
        {pointTime(point.at, series)}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: 2,
    gap: 8,
  },
  point: { alignItems: 'center' },
});
