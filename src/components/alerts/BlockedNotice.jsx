import { useAlertPermission } from '../../hooks/alerts/useAlertPermission';
import PermissionNotice from '../common/PermissionNotice';

/** Says so, and leads to system settings, while the phone blocks notifications. */
export default function BlockedNotice() {
  const { isBlocked } = useAlertPermission();
  return isBlocked ? (
    <PermissionNotice>
      Notifications are blocked on this phone. Alerts are still logged.
    </PermissionNotice>
  ) : null;
}
