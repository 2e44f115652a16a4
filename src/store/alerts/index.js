import { followDeadlines } from './deadlines';
import { followPermission, scheduleBackgroundChecks } from './delivery';
import { followPortalLog } from './followPortalLog';

/*
 * Panels, device alarms, the portal's alarm log and the watch itself each give
 * findings. `recordFindings` turns them into tracks, log entries and
 * notifications, and `review` says when to look.
 */

/** Starts the parts of alerts that run on timers or follow the phone. */
export function startAlerts(runtime) {
  followDeadlines(runtime);
  followPortalLog(runtime);
  followPermission(runtime);
  scheduleBackgroundChecks(runtime);
}
