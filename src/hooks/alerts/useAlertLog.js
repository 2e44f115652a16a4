import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  alertLogViewed,
  selectLogEntries,
  selectUnreadIds,
} from '../../store/slices/alertLog';
import { selectInstallationId } from '../../store/slices/connection';
import { selectPanels } from '../../store/slices/dashboards';
import { filterEntries, groupByDay } from '../../utils/alerts/log';
import { useIsAppActive } from '../useIsAppActive';

/** The log as a list's rows. Viewing it marks it read; `newIds` were unread until then. */
export function useAlertLog(filter) {
  const dispatch = useDispatch();
  const installationId = useSelector(selectInstallationId);
  const entries = useSelector(selectLogEntries);
  const unreadIds = useSelector(selectUnreadIds);
  const panels = useSelector(selectPanels);
  const isActive = useIsAppActive();
  const isViewed = useIsFocused() && isActive;
  const [newIds, setNewIds] = useState(() => new Set(unreadIds));

  useEffect(() => {
    if (isViewed && unreadIds.length > 0) {
      setNewIds(ids => new Set([...ids, ...unreadIds]));
      dispatch(alertLogViewed(installationId));
    }
  }, [dispatch, installationId, isViewed, unreadIds]);

  return {
    rows: useMemo(
      () => groupByDay(filterEntries(entries, filter)),
      [entries, filter],
    ),
    panelIds: useMemo(() => new Set(panels.map(({ id }) => id)), [panels]),
    hasEntries: entries.length > 0,
    newIds,
  };
}
