import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../../hooks/layout/useTextScale';
import { chartLayout } from '../../utils/chart/layout';
import { nearestPoint } from '../../utils/chart/series';
import AxisLabels from './AxisLabels';
import ChartCanvas from './ChartCanvas';
import ChartCursor from './ChartCursor';
import ChartLegend from './ChartLegend';
import ChartSurface from './ChartSurface';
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
  const textScale = useTextScale(LARGEST_TEXT_SCALE);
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

  return (
    <View>
      <PointReadout
        point={point}
        series={series}
        info={info}
        panel={panel}
        textScale={textScale}
      />
      <ChartSurface label={summary} onTouch={setTouchedX}>
        <ChartCanvas layout={layout} colour={panel.colour} />
        <AxisLabels layout={layout} />
        {point && (
          <ChartCursor layout={layout} point={point} colour={panel.colour} />
        )}
      </ChartSurface>
      <ChartLegend colour={panel.colour} limits={layout.limits} />
    </View>
  );
}
