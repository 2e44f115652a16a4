/**
 * To change what a slice stores, add a step here: `(data, sliceName) => data`.
 * The first step takes format 1 to format 2, and so on.
 */
const MIGRATIONS = [];

export class NewerFormatError extends Error {}

export function encodeRecord(data) {
  return JSON.stringify({ format: MIGRATIONS.length + 1, data });
}

/** A record's data in today's format. Throws when it is damaged or newer. */
export function decodeRecord(text, sliceName, migrations = MIGRATIONS) {
  const { format, data } = JSON.parse(text);
  if (format > migrations.length + 1) {
    throw new NewerFormatError(`Stored in format ${format}`);
  }
  if (!(format >= 1) || data === null || typeof data !== 'object') {
    throw new Error('Not a Driftwatt record');
  }
  return migrations
    .slice(format - 1)
    .reduce((older, migrate) => migrate(older, sliceName), data);
}
