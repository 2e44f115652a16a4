import { useSelector } from 'react-redux';
import { useScan } from '../../hooks/useScan';
import { selectIsRejected } from '../../store/slices/connection';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import LoadFailure from '../common/LoadFailure';
import MutedText from '../common/MutedText';
import Placeholder from '../common/Placeholder';
import RestorePlan from './RestorePlan';

const WHY = 'A restore needs to see which devices this installation has.';

/** Scans the installation, then shows what restoring `backup` on it will do. */
export default function RestoreReview({ backup, onRestored, onReconnect }) {
  const scan = useScan();
  const isRejected = useSelector(selectIsRejected);

  if (scan.isSuccess && !scan.isFetching) {
    return (
      <RestorePlan
        backup={backup}
        values={scan.data.values}
        onRestored={onRestored}
      />
    );
  }
  if (isRejected) {
    return (
      <EmptyState icon="key-alert-outline" title="Token rejected" message={WHY}>
        <ActionButton onPress={onReconnect}>Reconnect</ActionButton>
      </EmptyState>
    );
  }
  if (scan.isError && !scan.isFetching) {
    return (
      <LoadFailure
        title="The scan did not finish"
        message={`${scan.error.message}. ${WHY}`}
        onRetry={() => scan.refetch()}
      />
    );
  }
  return (
    <>
      <MutedText>Finding your devices…</MutedText>
      <Placeholder rows={3} height={88} label="Scanning" />
    </>
  );
}
