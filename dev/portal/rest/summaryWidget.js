import { toSeconds } from '../numbers';
import { latestOf } from './attributes';

/** Answers a summary widget: the latest values of one device of a service. */
export const summaryWidget = service => (site, params, time) => {
  const entries = latestOf(site)
    .filter(({ readingId }) =>
      readingId.startsWith(`${service}/${params.instance}/`),
    )
    .map(attribute => [attribute.id, entryOf(attribute, time)]);
  const data = { ...Object.fromEntries(entries), hasOldData: false };
  return { success: true, records: { data } };
};

function entryOf(attribute, time) {
  const { latest, states } = attribute;
  return {
    idDataAttribute: attribute.id,
    code: attribute.code,
    instance: attribute.instance,
    dbusServiceType: attribute.dbusServiceType,
    dbusPath: attribute.dbusPath,
    formatWithUnit: attribute.formatWithUnit,
    secondsAgo: toSeconds(time) - latest.timestamp,
    isValid: latest.rawValue === null ? 0 : 1,
    valueEnum: states ? latest.rawValue : null,
    rawValue: states ? latest.formattedValue : String(latest.rawValue ?? ''),
  };
}
