import { shallowEqual, useSelector } from 'react-redux';
import {
  selectAlertPanels,
  selectFeedOnlyAlertCount,
  selectHasSomethingToWatch,
} from '../../store/alerts/selectors';
import { selectTokenProblem } from '../../store/selectors/status';
import { selectLastCheck } from '../../store/slices/alertDelivery';
import { selectPortalLog } from '../../store/slices/alerts';
import { selectInstallation } from '../../store/slices/connection';

/** What is being watched, and what stands in the way. */
export function useAlertCoverage() {
  return useSelector(
    state => ({
      installationName: selectInstallation(state)?.name,
      hasOtherInstallations: state.connection.installations.length > 1,
      panelCount: selectAlertPanels(state).length,
      feedOnlyCount: selectFeedOnlyAlertCount(state),
      tokenProblem: selectTokenProblem(state),
      isScheduled: selectHasSomethingToWatch(state),
      isBackgroundDenied: state.alertDelivery.isBackgroundDenied,
      isPortalLogRefused: selectPortalLog(state).isRefused,
      lastCheck: selectLastCheck(state),
    }),
    shallowEqual,
  );
}
