import PermissionNotice from '../common/PermissionNotice';

export default function LocationDeniedNotice() {
  return (
    <PermissionNotice>
      Driftwatt has no permission for this phone’s location, so it cannot show
      where you are or how far away. Everything else works without it.
    </PermissionNotice>
  );
}
