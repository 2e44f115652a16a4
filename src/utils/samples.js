/*
 * A sample is a reading's latest value: `{value, at, via, isGone}`. `via` names
 * who vouches for it right now, 'feed' or 'poll', and is null when nobody does.
 */

/** The sample to hold once a poll has brought `record`. */
export function afterPoll(held, record, now) {
  if (held?.via === 'feed') {
    return held;
  }
  const via = record.isCurrent && record.at !== null ? 'poll' : null;
  // A time in the future was taken before the phone's clock was set back.
  const isHeldNewer = held && held.at > record.deviceAt && held.at <= now;
  if (isHeldNewer) {
    return { ...held, via };
  }
  return { value: record.value, isGone: false, at: record.at, via };
}

/**
 * The sample once nobody vouches for it. The feed sends only changes, so its
 * value was still right when the gateway was last heard.
 */
export function unconfirmed(sample, heardAt) {
  const at = sample.via === 'feed' ? (heardAt ?? sample.at) : sample.at;
  return { ...sample, at, via: null };
}

/** 'current', 'outOfDate', 'unavailable', or 'waiting' for a first value. */
export function presenceOf(sample, isAbsent) {
  if (sample?.isGone) {
    return 'unavailable';
  }
  if (sample?.via) {
    return 'current';
  }
  if (isAbsent) {
    return 'unavailable';
  }
  return sample ? 'outOfDate' : 'waiting';
}
