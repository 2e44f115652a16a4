import { SECOND } from '../../config/constants';
import { isAlarmReading } from '../../utils/deviceAlarms';
import { ALARM_FILTERS, HEARTBEAT } from './filters';

// In seconds. They are counted, not read off the clock, which can be changed.
const KEEPALIVE_EVERY = 30;
const READ_EVERY = 20;
const FIRST_READ_AFTER = 3;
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
  let watched = new Set(readingIds);
  let unanswered = new Set();
  let hasHeartbeat = false;
  let seconds = 0;
  let quietSeconds = 0;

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
      connection.requestEverything();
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
    if (!dataSaver && !hasHeartbeat && seconds === FIRST_READ_AFTER) {
      read(unanswered);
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
      return;
    }
    // Old firmware empties every topic as it falls asleep, with no device gone.
    if (isGone && (dataSaver || quietSeconds >= SILENT_AFTER)) {
      listener.onUnanswered([id]);
      return;
    }

    const followsGap =
      quietSeconds >= (hasHeartbeat ? MISSED_HEARTBEATS_AFTER : SILENT_AFTER);
    quietSeconds = 0;
    hasHeartbeat ||= id === HEARTBEAT && !dataSaver;
    if (followsGap) {
      askForEverything();
    }
    unanswered.delete(id);
    const isFollowed = watched.has(id) || (!dataSaver && isAlarmReading(id));
    listener.onHeard(isFollowed ? message : null);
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
    subscribe(added, () => read(added.filter(id => watched.has(id))));
  }

  const ticker = setInterval(tick, SECOND);
  const alwaysOn = dataSaver ? [] : [HEARTBEAT, ...ALARM_FILTERS];
  subscribe([...alwaysOn, ...readingIds], askForEverything);

  return {
    receive,
    watch,
    hasHeartbeat: () => hasHeartbeat,
    stop: () => clearInterval(ticker),
  };
}
