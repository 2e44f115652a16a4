import { useServices } from '../../hooks/useRuntime';
import Notice from './Notice';

/** Says what the phone does not allow, and leads to its system settings. */
export default function PermissionNotice({
  action = 'Open system settings',
  children,
}) {
  const { permissions } = useServices();
  return (
    <Notice
      tone="warning"
      action={action}
      onAction={() => permissions.openSettings()}
    >
      {children}
    </Notice>
  );
}
