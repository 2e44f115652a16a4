import { shallowEqual, useSelector } from 'react-redux';
import {
  selectAlertPanels,
  selectFeedOnlyAlertCount,
  selectHasSomethingToWatch,
} from '../../store/alerts/selectors';
import { selectLastCheck } from '../../store/slices/alertDelivery';
import { selectPortalLog } from '../../store/slices/alerts';
import {
  selectInstallation,
  selectIsRejected,
} from '../../store/slices/connection';

/** What is being watched, and what stands in the way. */
export function useAlertCoverage() {
  return useSelector(
    state => ({
      installationName: selectInstallation(state)?.name,
      hasOtherInstallations: state.connection.installations.length > 1,
      panelCount: selectAlertPanels(state).length,
      feedOnlyCount: selectFeedOnlyAlertCount(state),
      isRejected: selectIsRejected(state),
      isScheduled: selectHasSomethingToWatch(state),
      isBackgroundDenied: state.alertDelivery.isBackgroundDenied,
      isPortalLogRefused: selectPortalLog(state).isRefused,
      lastCheck: selectLastCheck(state),
    }),
    shallowEqual,
  );
}
