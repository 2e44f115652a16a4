import { MINUTE } from '../config/constants';
import { scanInstallation } from '../store/scanInstallation';
import { usePortalQuery } from './usePortalQuery';
import { useRuntime } from './useRuntime';

/**
 * The scan of the active installation, as a query whose data is `{values,
 * measuredAt}`. A scan is the app's largest download, so one serves for a while.
 */
export function useScan({ enabled } = {}) {
  const runtime = useRuntime();
  return usePortalQuery(
    ['scan'],
    (get, installation) => scanInstallation(runtime, installation),
    {
      enabled,
      staleTime: 30 * MINUTE,
      structuralSharing: false,
      refetchOnWindowFocus: false,
    },
  );
}
