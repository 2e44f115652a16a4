import BarePage from '../layout/BarePage';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';

/** What the error boundary shows in place of a screen that failed to draw. */
export default function CrashNotice({ resetErrorBoundary }) {
  return (
    <BarePage>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Your dashboards are safe."
      >
        <ActionButton onPress={() => resetErrorBoundary()}>
          Try again
        </ActionButton>
      </EmptyState>
    </BarePage>
  );
}
