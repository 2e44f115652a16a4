import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERIODS } from '../../config/periods';
import { useHistory } from '../../hooks/charts/useHistory';
import { useTextScale } from '../../hooks/layout/useTextScale';
import { chartLayout, LABEL_HEIGHT } from '../../utils/chart/layout';
import { spreadLabel } from '../../utils/chart/words';
import { formatAge } from '../../utils/formatTime';
import Placeholder from '../common/Placeholder';
import ChartCanvas from './ChartCanvas';
import ChartLabel from './ChartLabel';
import { LARGEST_TEXT_SCALE } from './marks';

// A point each quarter of an hour is about 3 kB, and fits the narrowest panel.
const COLUMNS = 96;

/** The last 24 hours inside a Chart panel. */
function PanelChart({ panel, width, height, isGreyed }) {
  const { info, series, isLoading, error } = useHistory(
    panel.readingId,
    PERIODS.day,
    COLUMNS,
  );
  const plotHeight = height - LABEL_HEIGHT * useTextScale(LARGEST_TEXT_SCALE);
  const layout = useMemo(
    () =>
      series && chartLayout(series, info, panel, { width, height: plotHeight }),
    [series, info, panel, width, plotHeight],
  );

  if (isLoading) {
    return (
      <View style={{ width }}>
        <Placeholder height={height} label="Loading history" />
      </View>
    );
  }
  if (!series) {
    return (
      <View style={[styles.empty, { width, height }]}>
        <ChartLabel>{error ? 'Chart not loaded' : 'No history'}</ChartLabel>
      </View>
    );
  }
  return (
    <View style={[styles.chart, { width, height }]}>
      <ChartCanvas
        layout={layout}
        colour={panel.colour}
        isGreyed={isGreyed || series.isBehind}
      />
      {series.isBehind ? (
        <ChartLabel>Ends {formatAge(series.lastAt, series.end)}</ChartLabel>
      ) : (
        <View style={styles.captions}>
          <ChartLabel>{PERIODS.day.label}</ChartLabel>
          <ChartLabel>
            {spreadLabel(series.lowest, series.highest, info, panel)}
          </ChartLabel>
        </View>
      )}
    </View>
  );
}

export default memo(PanelChart);

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', pointerEvents: 'none' },
  empty: { alignItems: 'center', justifyContent: 'center' },
  // A range that does not fit wraps out of sight, and is never cut to a wrong number.
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
  },
});
