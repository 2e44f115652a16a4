import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectDeviceNames } from '../../store/selectors/readings';
import { selectCatalog } from '../../store/slices/catalogs';
import { selectInstallation } from '../../store/slices/connection';
import { editDashboard, selectDashboard } from '../../store/slices/dashboards';
import { selectIsUnlimited } from '../../store/slices/entitlement';
import { changeLink, matchDevices } from '../../utils/backup/deviceLinks';
import { planRestore, withNewIds } from '../../utils/backup/planRestore';
import { useAlertPermission } from '../alerts/useAlertPermission';
import { useServices } from '../useRuntime';

/**
 * What `restore()` would do with a backup on the active installation, whose
 * scan gave `values`. `link({deviceId, targetId})` changes a device's link.
 */
export function useRestorePlan(backup, values) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const alertPermission = useAlertPermission();
  const siteId = useSelector(state => selectInstallation(state)?.siteId);
  const catalog = useSelector(selectCatalog);
  const namesHere = useSelector(selectDeviceNames);
  const replaced = useSelector(selectDashboard);
  const unlimited = useSelector(selectIsUnlimited);

  const [match] = useState(() =>
    matchDevices(backup, { siteId, devices: catalog.devices }),
  );
  const [links, setLinks] = useState(match.links);
  const plan = useMemo(
    () => planRestore(backup, links, { siteId, catalog, values, unlimited }),
    [backup, links, siteId, catalog, values, unlimited],
  );

  function restore() {
    dispatch(editDashboard(() => withNewIds(plan.dashboard)));
    haptics.success();
    // A new phone has never been asked, and its alerts would stay silent.
    if (plan.dashboard.panels.some(panel => panel.alertEnabled)) {
      alertPermission.ask();
    }
  }

  return {
    plan,
    replaced,
    isFromHere: backup.siteId === siteId,
    toConfirm: match.toConfirm,
    links,
    namesHere,
    link: choice => setLinks(changeLink(links, choice)),
    restore,
  };
}
