import { useState } from 'react';
import { PERIODS } from '../../config/periods';
import { useLoggedReading } from '../../hooks/charts/useLoggedReading';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import HistoryChart from '../charts/HistoryChart';
import Card from '../common/Card';
import Choices from '../common/Choices';
import MutedText from '../common/MutedText';

const PERIOD_OPTIONS = Object.entries(PERIODS).map(([value, { label }]) => ({
  value,
  label,
}));

export default function HistoryCard({ panel, width }) {
  const { isLogged } = useLoggedReading(panel.readingId);
  const { isTablet } = useScreenSize();
  const [periodKey, setPeriodKey] = useState('day');

  if (!isLogged) {
    return (
      <Card title="No history">
        <MutedText>
          Charts need a number that the portal logs, and the last scan found
          none for this reading.
        </MutedText>
      </Card>
    );
  }
  return (
    <Card>
      <Choices
        label="History period"
        options={PERIOD_OPTIONS}
        value={periodKey}
        onChange={setPeriodKey}
      />
      <HistoryChart
        readingId={panel.readingId}
        panel={panel}
        period={PERIODS[periodKey]}
        width={width}
        height={isTablet ? 340 : 220}
      />
    </Card>
  );
}
