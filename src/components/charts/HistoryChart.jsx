import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { useHistory } from '../../hooks/charts/useHistory';
import { chartSummary } from '../../utils/chart/words';
import { formatAge } from '../../utils/formatTime';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';
import Placeholder from '../common/Placeholder';
import ChartFigures from './ChartFigures';
import TouchChart from './TouchChart';

// The curve is 2 pt thick, so closer points would not show.
const COLUMN_WIDTH = 2;
// The readout, the legend and the figures.
const HEIGHT_OF_WORDS = 132;

/**
 * A reading's history over one of PERIODS, in every state. `panel` is a panel,
 * or just its `{unit, colour}`.
 */
export default function HistoryChart({
  readingId,
  panel,
  period,
  width,
  height,
}) {
  const { colors } = useTheme();
  const { info, series, isLoading, error, retry } = useHistory(
    readingId,
    period,
    Math.floor(width / COLUMN_WIDTH),
  );

  if (isLoading) {
    return (
      <Placeholder height={height + HEIGHT_OF_WORDS} label="Loading history" />
    );
  }
  return (
    <View style={styles.chart}>
      {series && (
        <>
          <TouchChart
            key={`${readingId}/${period.span}`}
            series={series}
            info={info}
            panel={panel}
            summary={chartSummary(series, info, panel, period.name)}
            width={width}
            height={height}
          />
          <ChartFigures series={series} info={info} panel={panel} />
        </>
      )}
      {series?.isBehind && (
        <MutedText style={styles.centred}>
          This history ends {formatAge(series.lastAt, series.end)}.
        </MutedText>
      )}
      {error && (
        <Notice tone="warning" action="Try again" onAction={retry}>
          {error.message}
        </Notice>
      )}
      {!series && !error && (
        <View style={styles.empty}>
          <Glyph name="chart-line" size={32} color={colors.onSurfaceVariant} />
          <Text variant="titleMedium">No history</Text>
          <MutedText style={styles.centred}>
            The portal has nothing to chart for {period.name}.
          </MutedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: GAP },
  empty: { alignItems: 'center', paddingVertical: 28, gap: 4 },
  centred: { textAlign: 'center' },
});
