import { toEntry } from '../../utils/alerts/log';
import { advanceTrack } from '../../utils/alerts/track';
import { toNotification } from '../../utils/alerts/words';
import { alertsAdvanced, selectTrack } from '../slices/alerts';
import { selectInstallation } from '../slices/connection';

/**
 * The one way from findings to the log and to notifications. Besides what
 * `advanceTrack` takes, a finding has its track's `key` and a `report()` that
 * puts it in words. Findings that change nothing dispatch nothing.
 */
export function recordFindings(
  { store, notifier },
  findings,
  pastEntries = [],
) {
  const state = store.getState();
  const installation = selectInstallation(state);
  const now = Date.now();
  const tracks = {};
  const entries = [...pastEntries];
  const notices = [];

  for (const finding of findings) {
    const { key, level, at = now, report } = finding;
    const before = selectTrack(state, key);
    const { track, isChange, isNews, notifies } = advanceTrack(
      before,
      finding,
      now,
    );
    if (track !== before) {
      tracks[key] = track;
    }
    if (isChange) {
      const logged = level === 'normal' ? 'cleared' : level;
      entries.push(toEntry(report(), { at, state: logged, isUnread: isNews }));
    }
    if (notifies) {
      notices.push({
        level,
        ...toNotification(installation, key, level, report()),
      });
    }
  }

  if (Object.keys(tracks).length > 0 || entries.length > 0) {
    const installationId = installation.id;
    const toldPanelIds = notices.flatMap(({ data }) => data.panelId ?? []);
    store.dispatch(
      alertsAdvanced({ installationId, tracks, entries, toldPanelIds, now }),
    );
  }
  notices.forEach(notifier.announce);
}
