import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PERIODS } from '../../config/periods';
import { useCardWidth } from '../../hooks/layout/useCardWidth';
import HistoryChart from '../charts/HistoryChart';

/** The last 24 hours of a reading that has no panel yet. */
export default function ReadingPreview({ readingId, unit }) {
  const { accent } = useTheme().colors;
  const look = useMemo(() => ({ unit, colour: accent }), [unit, accent]);

  return (
    <View style={styles.preview}>
      <HistoryChart
        readingId={readingId}
        panel={look}
        period={PERIODS.day}
        width={useCardWidth()}
        height={160}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingVertical: 6 },
});
