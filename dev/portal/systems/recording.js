import { MINUTE, SECOND, wrap } from '../numbers';

const VALUE_TOPIC = /^N\/([^/]+)\/([^/]+\/[^/]+\/.+)$/;

function parseLine(line, number) {
  let message;
  try {
    message = JSON.parse(line);
  } catch {
    throw new Error(`Line ${number} of the recording is not JSON`);
  }
  const hasTime = Number.isFinite(message?.t) && message.t >= 0;
  if (!hasTime || typeof message.topic !== 'string') {
    throw new Error(
      `Line ${number} of the recording needs a time "t" in seconds and a "topic"`,
    );
  }
  return message;
}

/** Oldest first. Heartbeats and other markers are the gateway's to send. */
function parseRecording(text) {
  return text
    .split('\n')
    .map(line => line.trim())
    .flatMap((line, index) => (line ? parseLine(line, index + 1) : []))
    .flatMap(({ t, topic, value }) => {
      const [, portalId, readingId] = topic.match(VALUE_TOPIC) ?? [];
      return readingId ? { t, portalId, readingId, value } : [];
    })
    .sort((a, b) => a.t - b.t);
}

/** Before its first change, a reading has the value of that change. */
function toSource(changes) {
  if (changes.length === 1) {
    return changes[0].value;
  }
  return second =>
    (changes.findLast(({ t }) => t <= second) ?? changes[0]).value;
}

/**
 * An installation that plays `{t, topic, value}` lines in a loop. Its moment is
 * the second of the recording, and its still values are those at the start.
 */
export function installationFromRecording(text, { name = 'Recording' } = {}) {
  const messages = parseRecording(text);
  if (messages.length === 0) {
    throw new Error('The recording holds no readings');
  }
  const { portalId } = messages[0];
  const seconds = Math.ceil(messages[messages.length - 1].t) + 1;

  const changesById = new Map(messages.map(({ readingId }) => [readingId, []]));
  messages.forEach(message => changesById.get(message.readingId).push(message));
  const readings = { 'system/0/Serial': portalId };
  changesById.forEach((changes, readingId) => {
    readings[readingId] = toSource(changes);
  });

  return {
    siteId: 420001,
    portalId,
    name,
    timezone: 'UTC',
    loggingInterval: MINUTE,
    readings,
    momentAt: time => wrap(time / SECOND, seconds),
    stillMoment: 0,
  };
}
