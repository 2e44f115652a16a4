import { createAction } from '@reduxjs/toolkit';
import { unconfirmed } from '../../utils/samples';

export const feedHeard = createAction('live/feedHeard');
export const feedLost = createAction('live/feedLost');
export const readsUnanswered = createAction('live/readsUnanswered');
export const readingsDropped = createAction('live/readingsDropped');
export const pollAnswered = createAction('live/pollAnswered');
export const pollFailed = createAction('live/pollFailed');
export const pollingStopped = createAction('live/pollingStopped');

const INITIAL_STATE = {
  feed: 'connecting',
  poll: 'idle',
  /** When the gateway was last heard over the feed. */
  heardAt: null,
  /** When the gateway last uploaded to the portal, and how often it should. */
  uploadedAt: null,
  loggingInterval: null,
  /** Why the last poll failed, in words. */
  pollProblem: null,
  /** The readings in use and the devices' alarms; see utils/samples. */
  samples: {},
};

/**
 * The active installation's connection and latest values. It runs several
 * times a second, so it is a plain reducer, without Immer's drafts.
 */
export function liveReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case feedHeard.type:
      return {
        ...state,
        feed: 'live',
        heardAt: payload.at,
        samples: { ...state.samples, ...payload.samples },
      };
    case feedLost.type:
      return { ...doubt(state, idsVia(state, 'feed')), feed: payload };
    case readsUnanswered.type:
      return doubtUnanswered(state, payload);
    case readingsDropped.type:
      return drop(state, payload);
    case pollAnswered.type:
      return takePoll(withoutPoll(state), payload);
    case pollFailed.type:
      return {
        ...withoutPoll(state),
        poll: payload.kind === 'offline' ? 'unreachable' : 'failed',
        pollProblem: payload.message,
      };
    case pollingStopped.type:
      return withoutPoll(state);
    default:
      return state;
  }
}

function idsVia({ samples }, via) {
  return Object.keys(samples).filter(id => samples[id].via === via);
}

function doubt(state, ids, heardAt = state.heardAt) {
  const samples = { ...state.samples };
  for (const id of ids) {
    samples[id] = unconfirmed(samples[id], heardAt);
  }
  return { ...state, samples };
}

function doubtUnanswered(state, ids) {
  const confirmed = ids.filter(id => state.samples[id]?.via === 'feed');
  return confirmed.length > 0 ? doubt(state, confirmed, null) : state;
}

function drop(state, ids) {
  const samples = { ...state.samples };
  ids.forEach(id => delete samples[id]);
  return { ...state, samples };
}

function withoutPoll(state) {
  const doubted = doubt(state, idsVia(state, 'poll'));
  return { ...doubted, poll: 'idle', pollProblem: null };
}

function takePoll(state, { samples, isRecent, uploadedAt, loggingInterval }) {
  return {
    ...state,
    poll: isRecent ? 'recent' : 'old',
    uploadedAt,
    loggingInterval,
    samples: { ...state.samples, ...samples },
  };
}
