import { MAX_READINGS, SECOND } from '../../config/constants';
import { isNamingReading } from '../../utils/deviceFacts';
import { isListed, splitReadingId } from '../../utils/readingId';
import { EVERYTHING, FULL_PUBLISH_END, HEARTBEAT } from './filters';

const PATIENCE = 4 * SECOND;
const PATIENCE_AFTER_END = 0.4 * SECOND;

/**
 * Collects every reading that the gateway has, until no new one comes, and
 * calls `onDone({values, isComplete})`. `deviceIds` are the devices to expect.
 * Under Data saver it reads only those, which leaves the gateway asleep and is
 * never complete.
 *
 * `values` holds `{value, at}`, with no time for a retained value.
 */
export function scanBroker(
  connection,
  { dataSaver, deviceIds, hasHeartbeat, isPublishing },
  onDone,
) {
  const awaited = new Set(deviceIds);
  const seen = new Set();
  const values = new Map();
  let endsToCome = isPublishing ? 2 : 1;
  let timer = null;

  function finish(isComplete) {
    clearTimeout(timer);
    onDone({ values, isComplete });
  }

  function finishWhenQuiet() {
    const hasEnded = seen.has(FULL_PUBLISH_END);
    // An end marker may belong to another request, with ours still coming.
    const looksWhole = endsToCome <= 0 && awaited.size === 0;
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        connection.unsubscribe([EVERYTHING]);
        finish(!dataSaver && (hasEnded || isOldFirmware()));
      },
      looksWhole ? PATIENCE_AFTER_END : PATIENCE,
    );
  }

  // Firmware before 3.20 sends neither heartbeats nor an end marker.
  function isOldFirmware() {
    return values.size > 0 && !hasHeartbeat && !seen.has(HEARTBEAT);
  }

  function receive({ id, value, isGone, isRetained }) {
    const isIdling = id === HEARTBEAT && seen.has(FULL_PUBLISH_END);
    if (isGone || isIdling || values.size > MAX_READINGS) {
      return;
    }
    if (isListed(id) || isNamingReading(id)) {
      values.set(id, { value, at: isRetained ? null : Date.now() });
    }
    if (id === FULL_PUBLISH_END) {
      endsToCome -= 1;
    }
    if (id === FULL_PUBLISH_END || !seen.has(id)) {
      seen.add(id);
      awaited.delete(splitReadingId(id).deviceId);
      finishWhenQuiet();
    }
  }

  finishWhenQuiet();
  connection.subscribe([EVERYTHING], () => {
    if (dataSaver) {
      deviceIds.forEach(connection.read);
    } else {
      connection.requestEverything();
    }
  });

  return { receive, abandon: () => finish(false) };
}
