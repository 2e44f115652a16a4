import { HOUR, MINUTE } from '../../config/constants';
import { brokerGpsId, isAbsent } from '../catalog';
import { isPosition } from './geometry';

/*
 * A fix is what is known of where something is: `{state, position, at,
 * isCurrent}`. Without a `position`, its `state` says why.
 */

const PHONE_FIX_HOLDS_FOR = 10 * MINUTE;

export const missingFix = state => ({
  state,
  position: null,
  at: null,
  isCurrent: false,
});

function datedFix(position, at, isCurrent) {
  return { state: isCurrent ? 'recent' : 'old', position, at, isCurrent };
}

/** The id of the installation's GPS, the broker's before the portal's. */
export function findGps(catalog) {
  const hasPosition = id => !isAbsent(catalog, `${id}/Position/Latitude`);
  return (
    brokerGpsId(catalog) ??
    Object.keys(catalog.devices).find(
      id => id.startsWith('gps/') && hasPosition(id),
    )
  );
}

/** From a GPS's readings, each `{value, presence, measuredAt}`. */
export function installationFix({ latitude, longitude, hasFix }, now) {
  const both = [latitude, longitude];
  const isEither = presence => both.some(each => each.presence === presence);
  if (isEither('unavailable')) {
    return missingFix('unavailable');
  }

  const position = { latitude: latitude.value, longitude: longitude.value };
  const saysNoFix = hasFix.value === 0;
  if (!isPosition(position)) {
    return missingFix(isEither('waiting') && !saysNoFix ? 'waiting' : 'noFix');
  }

  const times = both.map(each => each.measuredAt).filter(Boolean);
  const at = times.length > 0 ? Math.min(...times) : null;
  // A GPS that has lost its fix goes on reporting where it last had one.
  const hasFoundOneSince = hasFix.measuredAt !== null && at > hasFix.measuredAt;
  if (saysNoFix && !hasFoundOneSince) {
    return { ...missingFix('lostFix'), position };
  }

  const isCurrent = !isEither('outOfDate');
  if (at === null) {
    return { state: isCurrent ? 'live' : 'undated', position, at, isCurrent };
  }
  return datedFix(position, at, isCurrent && now - at <= HOUR);
}

/** From what the phone's location service answered. */
export function phoneFix({ latitude, longitude, at }, now) {
  return datedFix({ latitude, longitude }, at, now - at <= PHONE_FIX_HOLDS_FOR);
}
