import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';

export default function LoadFailure({ error, onRetry }) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Could not load"
      message={error.message}
    >
      <ActionButton onPress={onRetry}>Try again</ActionButton>
    </EmptyState>
  );
}
