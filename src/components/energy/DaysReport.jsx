import { useEnergyDays } from '../../hooks/energy/useEnergyHistory';
import { SIDES, totalOf } from '../../utils/energy/days';
import { coverageNote, energyLabel } from '../../utils/energy/dayWords';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import LoadFailure from '../common/LoadFailure';
import MutedText from '../common/MutedText';
import Placeholder from '../common/Placeholder';
import DayChart from './DayChart';
import Figure from './Figure';
import Figures from './Figures';
import { PART_LOOKS } from './looks';
import OldReplyNotice from './OldReplyNotice';

const TOTAL_NAMES = { solar: 'Solar yield', use: 'Use' };

/** The totals and the bars of the last `count` days, in every state. */
export default function DaysReport({ count }) {
  const reply = useEnergyDays(count);
  const { data: days, isOld } = reply;

  if (reply.isLoading) {
    return <Placeholder rows={2} height={210} label="Loading days" />;
  }
  if (!days) {
    return <LoadFailure message={reply.error.message} onRetry={reply.retry} />;
  }
  const totals = SIDES.map(side => ({ side, ...totalOf(days, side) }));
  if (totals.every(({ dayCount }) => dayCount === 0)) {
    return (
      <EmptyState
        icon="chart-bar"
        title="No energy history"
        message={`The portal has no solar yield or use for the last ${count} days. Check that the gateway is on and uploads to the portal.`}
      />
    );
  }
  return (
    <>
      <OldReplyNotice reply={reply} />
      <Figures>
        {totals.map(total => (
          <Figure
            key={total.side}
            look={PART_LOOKS[total.side]}
            label={TOTAL_NAMES[total.side]}
            value={energyLabel(total)}
            note={coverageNote(total, days)}
            isGreyed={isOld}
          />
        ))}
      </Figures>
      <Card>
        <DayChart days={days} isGreyed={isOld} />
        {totals.some(({ isEstimate }) => isEstimate) && (
          <MutedText variant="bodySmall">
            ≈ Worked out from logged power, where the portal’s energy counters
            missed it.
          </MutedText>
        )}
      </Card>
    </>
  );
}
