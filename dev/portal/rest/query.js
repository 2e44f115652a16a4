import { DAY, floorTo, SECOND } from '../numbers';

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
export function periodOf(params, time) {
  const end = params.end ? params.end * SECOND : floorTo(time, SECOND);
  return { start: params.start ? params.start * SECOND : end - DAY, end };
}
