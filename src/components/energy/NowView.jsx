import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { GUTTER } from '../../config/layout';
import { useEnergyFlow } from '../../hooks/energy/useEnergyFlow';
import { useCardWidth } from '../../hooks/layout/useCardWidth';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useNow } from '../../hooks/useNow';
import { selectStatus } from '../../store/selectors/status';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import LoadFailure from '../common/LoadFailure';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';
import Placeholder from '../common/Placeholder';
import BatteryHub from './BatteryHub';
import PartGroup from './PartGroup';

const DOUBTS = {
  offline: 'Offline. Grey values may have changed.',
  stale: 'No fresh data from your installation. Grey values may have changed.',
};

const ORIGINS = {
  live: 'Live from your installation',
  polling: 'From your installation’s latest upload to the portal',
  connecting: 'Connecting to your installation',
};

/** Power on its way from the sources, through the battery, to the loads. */
export default function NowView() {
  const { flow, plan, isScanned, scan } = useEnergyFlow();
  const status = useSelector(selectStatus);
  const isActive = useIsAppActive();
  const isFocused = useIsFocused();
  const isStill = useReducedMotion();
  const width = useCardWidth() + 2 * GUTTER;
  const now = useNow();
  const shared = { width, now, isMoving: isActive && isFocused && !isStill };
  const rescan = () => scan.refetch();

  if (!isScanned && scan.error && !scan.isFetching) {
    return <LoadFailure message={scan.error.message} onRetry={rescan} />;
  }
  if (!isScanned || scan.isFetching) {
    return <Placeholder rows={3} height={140} label="Loading power flow" />;
  }
  if (plan.readingIds.length === 0) {
    return (
      <EmptyState
        icon="flash-off"
        title="No power readings"
        message="Driftwatt found no battery, charger or load in this installation."
      >
        <ActionButton onPress={rescan}>Scan again</ActionButton>
      </EmptyState>
    );
  }
  return (
    <>
      {DOUBTS[status] && <Notice tone="warning">{DOUBTS[status]}</Notice>}
      <View>
        <PartGroup parts={flow.sources} {...shared} />
        <BatteryHub battery={flow.battery} now={now} />
        <PartGroup parts={flow.loads} isLoad {...shared} />
      </View>
      {ORIGINS[status] && (
        <MutedText variant="bodySmall" style={styles.origin}>
          {ORIGINS[status]}
        </MutedText>
      )}
      {plan.isSummaryOnly && (
        <Notice action="Scan again" onAction={rescan}>
          Without the live feed, the portal shows this account only the battery.
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  origin: { textAlign: 'center' },
});
