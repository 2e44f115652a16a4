import { SECOND } from '../../config/constants';
import { durationLabel, valueLabel } from '../formatValue';
import { isLocation } from '../readingId';
import { crossedLimit } from '../thresholds';

/*
 * A report is an alert in words: `{source, title, value, detail, panelId}`.
 * Both the log's entry and the notification are made from it.
 */

export const STATE_WORDS = {
  warning: 'Warning',
  critical: 'Critical',
  cleared: 'Cleared',
};

export const SOURCE_WORDS = {
  threshold: 'Your limit',
  installation: 'Installation alarm',
  watch: 'Connection',
};

const SIDE_WORDS = { low: 'Low limit', high: 'High limit' };

export function panelReport(panel, { info, value, level }) {
  const crossed = crossedLimit(panel, info, value, level);
  return {
    source: 'threshold',
    panelId: panel.id,
    title: panel.label,
    value: valueLabel(value, info, panel),
    detail:
      crossed &&
      `${SIDE_WORDS[crossed.side]} ${crossed.limit} ${panel.unit}`.trim(),
    tellsPosition: isLocation(panel.readingId),
  };
}

/** `silentFor` is in milliseconds, and null once the installation is back. */
export function silenceReport(silentFor) {
  return silentFor === null
    ? watchReport('Installation reporting again')
    : watchReport(
        'Installation silent',
        `No upload for ${durationLabel(silentFor / SECOND)}, so nothing is being checked. Look at its power and internet.`,
      );
}

export function sensorReport(name, isMissing) {
  return isMissing
    ? watchReport(
        `${name} stopped reporting`,
        'Its alerts cannot fire until it is back.',
      )
    : watchReport(`${name} reporting again`);
}

export function tokenReport(isRejected) {
  return isRejected
    ? watchReport(
        'Access token rejected',
        'Alerts have stopped. Reconnect with a new token.',
      )
    : watchReport('Access token accepted');
}

function watchReport(title, detail = null) {
  return { source: 'watch', title, detail };
}

/** A later notification with the same `key` replaces this one on the phone. */
export function toNotification(installation, key, state, report) {
  const { title, value, detail, panelId } = report;
  return {
    id: `${installation.id}/${key}`,
    title: `${installation.name}: ${title}`,
    body: [STATE_WORDS[state], value, detail].filter(Boolean).join(' · '),
    data: { installationId: installation.id, ...(panelId && { panelId }) },
  };
}
