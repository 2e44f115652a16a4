import { MINUTE } from '../../config/constants';
import { hasMissedUploads } from '../uploads';

/** Long enough for a gateway to restart and find its sensors again. */
const SENSOR_GRACE = 3 * MINUTE;

/**
 * Whether a device still reports its watched readings, as `{level, grace}`. The
 * level is null while the installation itself is not heard from.
 *
 * A reading is `{presence, sampledAt, isOnFeed, isOnPortal}`.
 */
export function judgeSensor(
  readings,
  { feed, poll, uploadedAt, loggingInterval },
) {
  const lacking = readings.filter(({ presence }) => presence !== 'current');
  if (lacking.length === 0) {
    return { level: 'normal' };
  }
  if (feed === 'live' && lacking.some(({ isOnFeed }) => isOnFeed)) {
    return { level: 'warning', grace: SENSOR_GRACE };
  }

  // Three uploads without it are grace enough.
  const isLeftOut = ({ isOnPortal, sampledAt }) =>
    isOnPortal &&
    sampledAt !== null &&
    hasMissedUploads(sampledAt, loggingInterval, uploadedAt);
  return {
    level: poll === 'recent' && lacking.some(isLeftOut) ? 'warning' : null,
  };
}
