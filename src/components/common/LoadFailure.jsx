import ActionButton from './ActionButton';
import EmptyState from './EmptyState';

/** Stands in for what the portal did not deliver. */
export default function LoadFailure({
  title = 'Could not load',
  message,
  onRetry,
}) {
  return (
    <EmptyState icon="cloud-off-outline" title={title} message={message}>
      <ActionButton onPress={onRetry}>Try again</ActionButton>
    </EmptyState>
  );
}
