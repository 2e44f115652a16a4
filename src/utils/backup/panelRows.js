import { isLocation, splitReadingId } from '../readingId';
import { PLAIN_LIMITS } from '../thresholds';

/** A backup holds a panel as a row of these. To change them is a new version. */
const COLUMNS = [
  'readingId',
  'label',
  'kind',
  'unit',
  'decimals',
  'colour',
  'min',
  'max',
  'critLow',
  'warnLow',
  'warnHigh',
  'critHigh',
  'alertStates',
  'holdSeconds',
  'alertEnabled',
  'favourite',
];

const SAME_ANYWHERE = /\/(Speed|Course|Fix|NrOfSatellites)$/;

const NO_LIMITS = { ...PLAIN_LIMITS, alertEnabled: false };

/** Limits drawn around a latitude, longitude or altitude give the place away. */
export function hasPrivateLimits({ readingId }) {
  return isLocation(readingId) && !SAME_ANYWHERE.test(readingId);
}

export function panelToRow(panel) {
  const shared = hasPrivateLimits(panel) ? { ...panel, ...NO_LIMITS } : panel;
  return COLUMNS.map(column => shared[column]);
}

/** The row as a panel without `id` and `sectionId`, not yet validated. */
export function rowToPanel(row) {
  const panel = Object.fromEntries(
    COLUMNS.map((column, index) => [column, row[index]]),
  );
  const hasReading = typeof panel.readingId === 'string';
  return hasReading
    ? { ...panel, deviceId: splitReadingId(panel.readingId).deviceId }
    : panel;
}
