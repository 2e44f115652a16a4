import { DAY, floorTo, SECOND } from '../numbers';

/** Thrown by an endpoint, and answered with a 400. */
export class BadQuery extends Error {}

/** One page of records, with the number on all pages. */
export function paged(records, params, defaultCount) {
  const count = Number(params.count ?? defaultCount);
  const first = (Number(params.page ?? 1) - 1) * count;
  return {
    success: true,
    records: records.slice(first, first + count),
    num_records: records.length,
  };
}

/** The period asked for, in milliseconds: the past day unless stated. */
export function periodOf(params, time, longestDays) {
  const end = params.end ? params.end * SECOND : floorTo(time, SECOND);
  const start = params.start ? params.start * SECOND : end - DAY;
  if (Number.isNaN(end - start) || end - start > longestDays * DAY) {
    throw new BadQuery(
      `start and end are seconds, at most ${longestDays} days apart.`,
    );
  }
  return { start, end };
}

/** The option that a parameter names. */
export function choose(options, name) {
  const names = Object.keys(options);
  if (!names.includes(name)) {
    throw new BadQuery(`"${name}" is not one of: ${names.join(', ')}.`);
  }
  return options[name];
}
