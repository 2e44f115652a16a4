import { MINUTE } from '../../config/constants';
import { isWorse } from '../thresholds';

/** The least time between two notifications about one thing. */
export const QUIET_TIME = 10 * MINUTE;

const CLOCK_DRIFT = MINUTE;

/** A track is what alerts remember of one panel, alarm or part of the watch. */
export const CALM_TRACK = {
  level: 'normal',
  /** The level that the owner has been notified of. */
  told: 'normal',
  changedAt: null,
  graceUntil: null,
  holdUntil: null,
  quietUntil: null,
  /** When a notification that is waiting may go out. */
  dueAt: null,
};

/**
 * Takes in a finding, which is how a thing stands now:
 *
 * - `level`, or null when nobody can tell;
 * - `grace`: how long trouble must last before it counts at all;
 * - `hold`: how long it must last before it notifies;
 * - `quiet`: the least time between notifications;
 * - `isOld`: it began before the watch did, so it never notifies;
 * - `at`: when it changed, if not now;
 * - `facts` to keep on the track. Another `facts.cause` is other trouble.
 *
 * Returns `{track, isChange, isNews, notifies}`, with the same `track` object
 * when there is nothing new to store.
 */
export function advanceTrack(track, finding, now) {
  const { level, grace = 0, facts } = finding;
  if (level === null || (level === 'normal' && track.level === 'normal')) {
    return { track: updated(track, { graceUntil: null }) };
  }
  const hasWorsened = isWorse(level, track.level);
  const graceUntil = track.graceUntil ?? now + grace;
  if (hasWorsened && ifRunning(graceUntil, grace, now)) {
    return { track: updated(track, { ...facts, graceUntil }) };
  }

  const isOtherCause = Boolean(
    facts?.cause && track.cause && facts.cause !== track.cause,
  );
  const isChange = level !== track.level || isOtherCause;
  const told = isOtherCause ? 'normal' : track.told;
  const { notifies, ...telling } = tell({ ...track, told }, finding, now);
  const isInHold = telling.holdUntil > now;
  return {
    track: updated(track, {
      ...facts,
      ...telling,
      level,
      graceUntil: null,
      changedAt: isChange ? (finding.at ?? now) : track.changedAt,
    }),
    isChange,
    isNews: (hasWorsened || isOtherCause) && !finding.isOld && !isInHold,
    notifies,
  };
}

/** The first time later than `after` at which a track needs another look. */
export function nextDeadline(tracks, after) {
  const deadlines = Object.values(tracks)
    .map(({ graceUntil, dueAt }) => graceUntil ?? dueAt)
    .filter(deadline => deadline !== null && deadline > after);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

function tell(track, { level, hold = 0, quiet = QUIET_TIME, isOld }, now) {
  const nothingWaits = { told: level, holdUntil: null, dueAt: null };
  if (isOld || !isWorse(level, track.told)) {
    return { ...nothingWaits, notifies: false };
  }
  const holdUntil = track.holdUntil ?? now + hold;
  const waits = [
    ifRunning(holdUntil, hold, now),
    ifRunning(track.quietUntil, quiet, now),
  ].filter(Boolean);
  if (waits.length > 0) {
    const dueAt = Math.max(...waits);
    return { told: track.told, holdUntil, dueAt, notifies: false };
  }
  return { ...nothingWaits, quietUntil: now + quiet, notifies: true };
}

// A deadline further off than its wait is long was set before the clock went
// back. It counts as passed: one early notification beats a silent hour.
function ifRunning(deadline, wait, now) {
  const left = deadline - now;
  return wait > 0 && left > 0 && left <= wait + CLOCK_DRIFT ? deadline : null;
}

function updated(track, changes) {
  const isSame = Object.keys(changes).every(key => changes[key] === track[key]);
  return isSame ? track : { ...track, ...changes };
}
