import { SECOND } from '../../config/constants';
import { isAlarmReading } from '../../utils/deviceAlarms';
import { ALARM_FILTERS, FULL_PUBLISH_END, HEARTBEAT, SERIAL } from './filters';
import { createGatewayRequests } from './gatewayRequests';

// In seconds. They are counted, not read off the clock, which can be changed.
const KEEPALIVE_EVERY = 30;
const READ_EVERY = 20;
const ASK_AGAIN_AFTER = 3;
const ANSWER_WITHIN = 10;
const MISSED_HEARTBEATS_AFTER = 7;
const SILENT_AFTER = 30;

/**
 * Keeps the watched readings confirmed over one open connection.
 *
 * A gateway that sends heartbeats sends every change, so its values hold until
 * there is a gap. Without heartbeats (old firmware, or asleep under Data saver)
 * a gap cannot be seen, so every reading is asked for in rounds.
 */
export function followGateway(connection, { readingIds, dataSaver }, listener) {
  const requests = createGatewayRequests(connection, { readingIds, dataSaver });
  let hasHeartbeat = false;
  let hasAnsweredSerial = false;
  let seconds = 0;
  let quietSeconds = 0;
  let checkReadsAt = null;

  function tick() {
    seconds += 1;
    quietSeconds += 1;
    if (!dataSaver && seconds % KEEPALIVE_EVERY === 0) {
      connection.keepalive();
    }
    // Old firmware that was already awake does not republish.
    if (!dataSaver && !hasHeartbeat && seconds === ASK_AGAIN_AFTER) {
      requests.readUnanswered();
    }
    if (seconds === checkReadsAt) {
      requests.askOnceForIgnoredReads();
    }
    if (seconds % READ_EVERY === 0) {
      readRound();
    }
    if (seconds % READ_EVERY === ANSWER_WITHIN) {
      reportUnanswered();
    }
    if (quietSeconds === SILENT_AFTER) {
      listener.onSilent();
    }
  }

  function readRound() {
    if (hasHeartbeat) {
      requests.readUnanswered();
    } else {
      requests.readWatched();
    }
  }

  function reportUnanswered() {
    const ids = requests.unansweredIds();
    if (ids.length > 0) {
      listener.onUnanswered(ids);
    }
  }

  function receive(message) {
    const { id, isGone, isRetained } = message;
    if (isRetained) {
      receiveRetained(id);
    } else if (id === SERIAL) {
      receiveSerial();
    } else if (isGone && (dataSaver || quietSeconds >= SILENT_AFTER)) {
      // Old firmware empties every topic as it falls asleep, with no device gone.
      listener.onUnanswered([id]);
    } else {
      receiveLive(message);
    }
  }

  // A retained value may be of any age. Watched readings are read in any case.
  function receiveRetained(id) {
    if (!dataSaver && isAlarmReading(id)) {
      connection.read(id);
    }
  }

  // The serial vouches for no value, but a gateway that restarts sends only that.
  function receiveSerial() {
    if (isAfterGap() && !hasAnsweredSerial) {
      hasAnsweredSerial = true;
      requests.askForEverything();
    }
  }

  function receiveLive(message) {
    const { id } = message;
    if (id === FULL_PUBLISH_END) {
      requests.notePublishEnd();
    }
    if (isAfterGap()) {
      requests.askForEverything();
    }
    quietSeconds = 0;
    hasAnsweredSerial = false;
    hasHeartbeat ||= id === HEARTBEAT && !dataSaver;
    requests.noteAnswer(id);
    const isFollowed =
      requests.isWatched(id) || (!dataSaver && isAlarmReading(id));
    listener.onHeard(isFollowed ? message : null);
  }

  function isAfterGap() {
    return (
      quietSeconds >= (hasHeartbeat ? MISSED_HEARTBEATS_AFTER : SILENT_AFTER)
    );
  }

  function watch(ids) {
    requests.watch(ids, () => {
      checkReadsAt = seconds + ASK_AGAIN_AFTER;
    });
  }

  const ticker = setInterval(tick, SECOND);
  const alwaysOn = dataSaver
    ? []
    : [HEARTBEAT, SERIAL, FULL_PUBLISH_END, ...ALARM_FILTERS];
  const filters = [...alwaysOn, ...readingIds];
  if (filters.length > 0) {
    connection.subscribe(filters, requests.askForEverything);
  }

  return {
    receive,
    watch,
    state: () => ({ hasHeartbeat, isPublishing: requests.isPublishing() }),
    close: () => clearInterval(ticker),
  };
}
