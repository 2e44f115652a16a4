const MAX_TEXT_LENGTH = 200;

/** The number, text or boolean in a `{"value": x}` payload. Anything else is null. */
export function decodePayload(payload) {
  const value = parse(payload.toString())?.value;
  if (typeof value === 'string') {
    return value.slice(0, MAX_TEXT_LENGTH);
  }
  return typeof value === 'boolean' || Number.isFinite(value) ? value : null;
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
