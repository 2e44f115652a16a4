import { SECOND } from '../../config/constants';
import { isAlarmReading } from '../../utils/deviceAlarms';
import { ALARM_FILTERS, FULL_PUBLISH_END, HEARTBEAT, SERIAL } from './filters';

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
  // What the gateway has sent on this connection, and so should be able to answer.
  const known = new Set();
  let watched = new Set(readingIds);
  let unanswered = new Set();
  let hasHeartbeat = false;
  let isPublishing = !dataSaver;
  let hasAnsweredSerial = false;
  let seconds = 0;
  let quietSeconds = 0;
  let checkReadsAt = null;

  function read(ids) {
    for (const id of [...ids]) {
      unanswered.add(id);
      connection.read(id);
    }
  }

  function askForEverything() {
    if (dataSaver) {
      read(watched);
    } else {
      unanswered = new Set(watched);
      isPublishing = true;
      connection.requestEverything();
    }
  }

  function askOnceForIgnoredReads() {
    const ignored = [...unanswered].filter(id => known.has(id));
    ignored.forEach(id => known.delete(id));
    if (ignored.length > 0) {
      askForEverything();
    }
  }

  function subscribe(filters, onSubscribed) {
    if (filters.length > 0) {
      connection.subscribe(filters, onSubscribed);
    }
  }

  function tick() {
    seconds += 1;
    quietSeconds += 1;
    if (!dataSaver && seconds % KEEPALIVE_EVERY === 0) {
      connection.keepalive();
    }
    // Old firmware that was already awake does not republish.
    if (!dataSaver && !hasHeartbeat && seconds === ASK_AGAIN_AFTER) {
      read(unanswered);
    }
    if (seconds === checkReadsAt) {
      askOnceForIgnoredReads();
    }
    if (seconds % READ_EVERY === 0) {
      read(hasHeartbeat ? unanswered : watched);
    }
    if (seconds % READ_EVERY === ANSWER_WITHIN && unanswered.size > 0) {
      listener.onUnanswered([...unanswered]);
    }
    if (quietSeconds === SILENT_AFTER) {
      listener.onSilent();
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
      askForEverything();
    }
  }

  function receiveLive(message) {
    const { id } = message;
    if (id === FULL_PUBLISH_END) {
      isPublishing = false;
    }
    if (isAfterGap()) {
      askForEverything();
    }
    quietSeconds = 0;
    hasAnsweredSerial = false;
    hasHeartbeat ||= id === HEARTBEAT && !dataSaver;
    known.add(id);
    unanswered.delete(id);
    const isFollowed = watched.has(id) || (!dataSaver && isAlarmReading(id));
    listener.onHeard(isFollowed ? message : null);
  }

  function isAfterGap() {
    return (
      quietSeconds >= (hasHeartbeat ? MISSED_HEARTBEATS_AFTER : SILENT_AFTER)
    );
  }

  function watch(ids) {
    const next = new Set(ids);
    const added = ids.filter(id => !watched.has(id));
    const removed = [...watched].filter(id => !next.has(id));
    watched = next;
    if (removed.length > 0) {
      removed.forEach(id => unanswered.delete(id));
      connection.unsubscribe(removed);
    }
    subscribe(added, () => {
      read(added.filter(id => watched.has(id)));
      checkReadsAt = seconds + ASK_AGAIN_AFTER;
    });
  }

  const ticker = setInterval(tick, SECOND);
  const alwaysOn = dataSaver
    ? []
    : [HEARTBEAT, SERIAL, FULL_PUBLISH_END, ...ALARM_FILTERS];
  subscribe([...alwaysOn, ...readingIds], askForEverything);

  return {
    receive,
    watch,
    /** `isPublishing`: a full publish that we asked for has not ended yet. */
    state: () => ({ hasHeartbeat, isPublishing }),
    stop: () => clearInterval(ticker),
  };
}
