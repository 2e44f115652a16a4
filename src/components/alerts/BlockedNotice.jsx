import { useAlertPermission } from '../../hooks/useAlertPermission';
import Notice from '../common/Notice';

/** Says so, and leads to system settings, while the phone blocks notifications. */
export default function BlockedNotice() {
  const { isBlocked, openSettings } = useAlertPermission();
  return isBlocked ? (
    <Notice
      tone="warning"
      action="Open system settings"
      onAction={openSettings}
    >
      Notifications are blocked on this phone. Alerts are still logged.
    </Notice>
  ) : null;
}
