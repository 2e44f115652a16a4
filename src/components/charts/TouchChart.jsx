import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useChartTouch } from '../../hooks/useChartTouch';
import { chartLayout } from '../../utils/chart/layout';
import { nearestPoint } from '../../utils/chart/series';
import AxisLabels from './AxisLabels';
import ChartCanvas from './ChartCanvas';
import ChartCursor from './ChartCursor';
import ChartLegend from './ChartLegend';
import { LARGEST_TEXT_SCALE } from './marks';
import PointReadout from './PointReadout';

/** A chart with axes and a legend, whose points a tap or a sideways drag reads. */
export default function TouchChart({
  series,
  info,
  panel,
  summary,
  width,
  height,
}) {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, LARGEST_TEXT_SCALE);
  const layout = useMemo(
    () =>
      chartLayout(series, info, panel, {
        width,
        height,
        textScale,
        hasAxes: true,
      }),
    [series, info, panel, width, height, textScale],
  );

  const [touchedX, setTouchedX] = useState(null);
  const point =
    touchedX === null ? null : nearestPoint(series, layout.x.invert(touchedX));
  const gesture = useChartTouch(({ x }) => setTouchedX(x));

  return (
    <View>
      <PointReadout
        point={point}
        series={series}
        info={info}
        panel={panel}
        textScale={textScale}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={summary} collapsable={false}>
          <ChartCanvas layout={layout} colour={panel.colour} />
          <AxisLabels layout={layout} />
          {point && (
            <ChartCursor layout={layout} point={point} colour={panel.colour} />
          )}
        </View>
      </GestureDetector>
      <ChartLegend colour={panel.colour} limits={layout.limits} />
    </View>
  );
}
