import { useActiveAlarms } from '../../hooks/alerts/useActiveAlarms';
import { useAlertCoverage } from '../../hooks/alerts/useAlertCoverage';
import { useAlertPermission } from '../../hooks/alerts/useAlertPermission';
import Notice from '../common/Notice';
import PermissionNotice from '../common/PermissionNotice';
import AlarmCard from './AlarmCard';
import BlockedNotice from './BlockedNotice';
import CoverageCard from './CoverageCard';

/** How things stand now: active alarms, what hinders alerts, and what is watched. */
export default function AlertsSummary({ now, onReconnect }) {
  const alarms = useActiveAlarms(now);
  const coverage = useAlertCoverage();
  const { isUnasked, ask } = useAlertPermission();

  return (
    <>
      {alarms.map(alarm => (
        <AlarmCard key={alarm.key} alarm={alarm} now={now} />
      ))}
      {coverage.tokenProblem && (
        <Notice tone="critical" action="Reconnect" onAction={onReconnect}>
          Alerts need a new access token.
        </Notice>
      )}
      <BlockedNotice />
      {isUnasked && (
        <Notice action="Allow" onAction={ask}>
          Allow notifications to hear of alarms while the app is closed.
        </Notice>
      )}
      {coverage.isScheduled && coverage.isBackgroundDenied && (
        <PermissionNotice action="Allow in settings">
          Background refresh is off, so nothing is checked while the app is
          closed.
        </PermissionNotice>
      )}
      {coverage.isPortalLogRefused && (
        <Notice>
          The portal does not share its alarm log with your account, so only
          alarms from the devices themselves appear.
        </Notice>
      )}
      <CoverageCard coverage={coverage} now={now} />
    </>
  );
}
