import { MAX_READINGS, SECOND } from '../../config/constants';
import { isNamingReading } from '../../utils/deviceFacts';
import { isListed } from '../../utils/readingId';
import { EVERYTHING, FULL_PUBLISH_END, HEARTBEAT } from './filters';

const PATIENCE = 4 * SECOND;
// The end marker may belong to an earlier request, with ours still coming.
const PATIENCE_AFTER_END = 0.4 * SECOND;

/**
 * Collects every reading that the gateway has, until no new one comes, and
 * calls `onDone({values, isComplete})`. Under Data saver it reads the given
 * devices only, which leaves the gateway asleep and is never complete.
 *
 * `values` holds `{value, at}`, with no time for a retained value.
 */
export function scanBroker(connection, { dataSaver, deviceIds }, onDone) {
  const seen = new Set();
  const values = new Map();
  let timer = null;

  function finish(isComplete) {
    clearTimeout(timer);
    onDone({ values, isComplete });
  }

  function finishWhenQuiet() {
    const hasEnded = seen.has(FULL_PUBLISH_END);
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        connection.unsubscribe([EVERYTHING]);
        finish(!dataSaver && (hasEnded || isOldFirmware()));
      },
      hasEnded ? PATIENCE_AFTER_END : PATIENCE,
    );
  }

  // Firmware before 3.20 sends neither heartbeats nor an end marker.
  function isOldFirmware() {
    return values.size > 0 && !seen.has(HEARTBEAT);
  }

  function receive({ id, value, isGone, isRetained }) {
    if (isGone || values.size > MAX_READINGS) {
      return;
    }
    if (isListed(id) || isNamingReading(id)) {
      values.set(id, { value, at: isRetained ? null : Date.now() });
    }
    if (!seen.has(id)) {
      seen.add(id);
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
