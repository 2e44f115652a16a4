/* global TextEncoder */
import { deflate, Inflate } from 'pako';
import { base32 } from 'rfc4648';
import { BackupError } from './BackupError';

/*
 * A backup travels as JSON, in zlib, in Base32, between two marker lines.
 * Only letters and digits count, in either case, so nothing that a mail or chat
 * app does to spaces and punctuation matters. zlib's checksum shows the rest.
 */

const VERSION = 1;
const MAX_BYTES = 1_000_000;

const BEGIN_LINE = `BEGIN DRIFTWATT V${VERSION} BACKUP`;
const END_LINE = 'END DRIFTWATT BACKUP';
const BEGIN_MARK = /BEGINDRIFTWATTV([1-9]\d{0,5})BACKUP/;
const END_MARK = lettersAndDigits(END_LINE);
const ONE_LINE = /.{1,60}/g;

function isTooLarge(text) {
  return (
    text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES
  );
}

/** The text that carries `content`. */
export function seal(content) {
  const json = toAsciiJson(content);
  const code = base32.stringify(deflate(json), { pad: false });
  const text = [BEGIN_LINE, ...code.match(ONE_LINE), END_LINE].join('\n');
  if (isTooLarge(json) || isTooLarge(text)) {
    throw new BackupError('tooLarge');
  }
  return text;
}

/** The content sealed somewhere in `text`. Throws a `BackupError`. */
export function unseal(text) {
  if (isTooLarge(text)) {
    throw new BackupError('tooLarge');
  }
  if (text.trim() === '') {
    throw new BackupError('empty');
  }
  const code = findCode(lettersAndDigits(text));
  try {
    return JSON.parse(inflateAscii(base32.parse(code, { loose: true })));
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged');
  }
}

function lettersAndDigits(text) {
  return text.replace(/[^A-Za-z0-9]+/g, '').toUpperCase();
}

function findCode(letters) {
  // After the greeting, each version is followed by the text up to the next.
  const [, ...parts] = letters.split(BEGIN_MARK);
  const versions = parts.filter((_, index) => index % 2 === 0).map(Number);
  const bodies = parts.filter((_, index) => index % 2 === 1);
  if (bodies.length === 0) {
    throw new BackupError(letters.includes(END_MARK) ? 'noStart' : 'notBackup');
  }
  if (versions.some(version => version > VERSION)) {
    throw new BackupError('newer');
  }
  if (!bodies.every(body => body.includes(END_MARK))) {
    throw new BackupError('noEnd');
  }
  // A reply may quote the same backup again.
  const [code, ...others] = bodies.map(body => body.split(END_MARK, 1)[0]);
  if (others.some(other => other !== code)) {
    throw new BackupError('several');
  }
  return code;
}

// Hermes cannot be relied on for a TextDecoder, and ASCII needs none.
function toAsciiJson(content) {
  return JSON.stringify(content).replace(
    /[^ -~]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

// In pieces, because a short code can inflate to a thousand times its size.
function inflateAscii(bytes) {
  const inflater = new Inflate({ chunkSize: 8192 });
  let text = '';
  inflater.onData = piece => {
    text += String.fromCharCode.apply(null, piece);
    if (text.length > MAX_BYTES) {
      throw new BackupError('tooLarge');
    }
  };
  if (!inflater.push(bytes, true)) {
    throw new BackupError('damaged');
  }
  return text;
}
