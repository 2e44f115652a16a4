import fc from 'fast-check';
import { fetchStats, toPoints } from '../../src/api/stats';
import { answering } from '../../test/replies';

const SITE = { siteId: 7 };
const QUERY = { type: 'kwh', interval: 'days', start: 5400, end: 9900 };

test('a period is asked for in whole seconds', async () => {
  const get = answering({ records: {} });

  await fetchStats(get, SITE, QUERY);

  expect(get).toHaveBeenCalledWith('/installations/7/stats', {
    ...QUERY,
    start: 5,
    end: 9,
  });
});

test('a series that is false is empty, beside one that has points', async () => {
  const get = answering({ records: { Pc: false, Bc: [[6000, 1.5]] } });

  const series = await fetchStats(get, SITE, QUERY);

  expect(series).toEqual({
    Pc: [],
    Bc: [{ at: 6000, mean: 1.5, min: 1.5, max: 1.5 }],
  });
});

test('a reply without records is unreadable', async () => {
  const get = answering({ success: false });

  await expect(fetchStats(get, SITE, QUERY)).rejects.toMatchObject({
    kind: 'unreadable',
  });
});

test('a point without a number is left out, and never becomes 0', () => {
  const points = toPoints([[1, null], [2, ''], [3, 'n/a'], null, [5], [6, 0]]);

  expect(points).toEqual([{ at: 6, mean: 0, min: 0, max: 0 }]);
});

test('numbers written as text are read', () => {
  expect(toPoints([['1', '50', '12', '90']])).toEqual([
    { at: 1, mean: 50, min: 12, max: 90 },
  ]);
});

test('a missing low or high is the mean', () => {
  expect(toPoints([[1, 50, null, 90]])).toEqual([
    { at: 1, mean: 50, min: 50, max: 90 },
  ]);
});

test('any JSON gives finite points, oldest first, each within its band', () => {
  const row = fc.array(fc.oneof(fc.integer(), fc.jsonValue()), {
    maxLength: 5,
  });

  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.array(row)), series => {
      toPoints(series).forEach(({ at, mean, min, max }, index, points) => {
        expect([at, mean, min, max].every(Number.isFinite)).toBe(true);
        expect(min <= mean && mean <= max).toBe(true);
        expect(at).toBeGreaterThanOrEqual(points[index - 1]?.at ?? 0);
      });
    }),
  );
});
