import { useScan } from '../../hooks/useScan';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';

/** A scan is the app's largest download, so it waits for a tap. */
export default function GpsSearch() {
  const { error, isFetching, refetch } = useScan({ enabled: false });
  return (
    <>
      {error && <Notice tone="warning">{error.message}</Notice>}
      <ActionButton
        mode="contained-tonal"
        loading={isFetching}
        disabled={isFetching}
        onPress={() => refetch()}
      >
        Scan for a GPS
      </ActionButton>
    </>
  );
}
