import { toSeconds } from '../numbers';
import { paged } from './query';

const EMPTY_LOG = {
  success: false,
  error_code: 'no_results_found',
  errors: ['This site has had no alarms.'],
};

const toRecord = (site, alarm) => ({
  idAlarm: alarm.id,
  idSite: site.siteId,
  instance: alarm.instance ?? 0,
  type: alarm.nameEnum ? 'alarm monitor' : 'float',
  description: alarm.description,
  started: toSeconds(alarm.started),
  cleared: alarm.cleared === null ? null : toSeconds(alarm.cleared),
  idDataAttribute: alarm.idDataAttribute ?? null,
  isActive: alarm.cleared === null ? 1 : 0,
  device: alarm.device ?? 'Gateway',
  customName: alarm.customName ?? null,
  nameEnum: alarm.nameEnum ?? null,
});

const activeThenNewest = (a, b) =>
  b.isActive - a.isActive || b.started - a.started || b.idAlarm - a.idAlarm;

export function alarmLog(site, params) {
  const { start = 0, end = Infinity } = params;
  const records = site.alarmLog.entries
    .map(alarm => toRecord(site, alarm))
    .filter(({ started }) => started >= Number(start) && started <= Number(end))
    .sort(activeThenNewest);
  return records.length > 0 ? paged(records, params, 3000) : EMPTY_LOG;
}
