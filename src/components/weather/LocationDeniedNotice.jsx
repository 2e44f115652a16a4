import Notice from '../common/Notice';

export default function LocationDeniedNotice({ onOpenSettings }) {
  return (
    <Notice
      tone="warning"
      action="Open system settings"
      onAction={onOpenSettings}
    >
      Driftwatt has no permission for this phone’s location, so it cannot show
      where you are or how far away. Everything else works without it.
    </Notice>
  );
}
