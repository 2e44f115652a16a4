import { SECOND } from '../config/constants';
import { splitReadingId } from '../utils/readingId';
import { endpoints } from './endpoints';
import { numberOf, rowsOf } from './fields';
import { nullIfNotShared } from './PortalError';
import { toRecords } from './records';

const WIDGET_BY_SERVICE = {
  battery: 'BatterySummary',
  solarcharger: 'SolarChargerSummary',
};

/**
 * The records of each battery and solar charger among `devices`, which the
 * installation's own summary lacks. The portal no longer documents these
 * widgets, so one that is gone is done without.
 */
export async function fetchDeviceSummaries(get, { siteId }, devices) {
  const summaries = await Promise.all(
    devices
      .map(({ id }) => splitReadingId(id))
      .filter(({ service }) => WIDGET_BY_SERVICE[service])
      .map(device => fetchWidget(get, siteId, device).catch(nullIfNotShared)),
  );
  return summaries.flatMap(records => records ?? []);
}

async function fetchWidget(get, siteId, { service, instance }) {
  const askedAt = Date.now();
  const path = endpoints.widget(siteId, WIDGET_BY_SERVICE[service]);
  const { body } = await get(path, { instance });
  const rows = rowsOf(Object.values(body.records?.data ?? {})).map(row => {
    const age = numberOf(row.secondsAgo);
    return {
      ...row,
      // Here `rawValue` is the text on display, so for a state its name.
      rawValue: row.isValid === 0 ? null : (row.valueEnum ?? row.rawValue),
      timestamp: age === null ? null : Math.floor(askedAt / SECOND) - age,
    };
  });
  return toRecords(rows, 0);
}
