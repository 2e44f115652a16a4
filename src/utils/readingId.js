import { SERVICES } from '../config/readings';
import { PHASES } from '../config/readings/types';
import {
  UNLISTED_BRANCHES,
  UNLISTED_ENDINGS,
  UNLISTED_SEGMENTS,
  UNLISTED_SERVICES,
  UNLISTED_WORDS,
} from '../config/readings/unlisted';

/** The device under which the gateway publishes its own sums. */
export const SYSTEM = 'system/0';

const MAX_ID_LENGTH = 200;
// An id becomes part of a topic, so this leaves no room for a wildcard.
const WELL_FORMED = /^[\w-]+(\/[\w.:-]+){2,}$/;
const ALARM_SETTING = /^\/Alarms\/.+\/(Enable|Active|Restore|Delay)$/;
// Apart from each unit's AC power, `/Devices` holds identity and service data.
const UNIT_DETAIL = /^\/Devices\/(?!\d+\/Ac\/)/;
const LOCATION =
  /^gps\/|\/gps|latitude|longitude|\/(lat|lon|lng)$|\/position\//i;

/** `battery/256/Soc` has the service `battery`, instance `256` and path `/Soc`. */
export function splitReadingId(id) {
  const [service, instance = ''] = id.split('/', 2);
  const deviceId = `${service}/${instance}`;
  const number = Number.parseInt(instance, 10);
  return {
    deviceId,
    service,
    // Text where it is not a number, as in `vecan/vecan0`.
    instance: number >= 0 && String(number) === instance ? number : instance,
    path: id.slice(deviceId.length),
  };
}

/** The ids of one reading on each phase: `<root>/L1/<leaf>` and so on. */
export function onEachPhase(root, leaf) {
  return PHASES.map(phase => `${root}/${phase}/${leaf}`);
}

function isPlumbing(service, path) {
  const lowerCase = path.toLowerCase();
  return (
    lowerCase.split('/').some(segment => UNLISTED_SEGMENTS.has(segment)) ||
    UNLISTED_WORDS.some(word => lowerCase.includes(word)) ||
    UNLISTED_ENDINGS.some(ending => path.endsWith(ending)) ||
    UNLISTED_BRANCHES.get(service)?.some(branch => path.startsWith(branch)) ||
    ALARM_SETTING.test(path) ||
    UNIT_DETAIL.test(path)
  );
}

/** Whether an id is a reading to show and store, not a setting or plumbing. */
export function isListed(id) {
  if (
    typeof id !== 'string' ||
    id.length > MAX_ID_LENGTH ||
    !WELL_FORMED.test(id)
  ) {
    return false;
  }
  const { service, path } = splitReadingId(id);
  if (SERVICES.get(service)?.readings[path]) {
    return true;
  }
  return !UNLISTED_SERVICES.has(service) && !isPlumbing(service, path);
}

/** Whether a reading's value tells where the installation is or is going. */
export function isLocation(id) {
  return LOCATION.test(id);
}
