import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../../src/config/constants';
import { chartSeries, nearestPoint } from '../../../src/utils/chart/series';

const A_DAY = { start: 0, end: DAY, columns: 96 };

const point = (at, mean = 50) => ({ at, mean, min: mean, max: mean });
const every = (step, from, to) =>
  Array.from({ length: (to - from) / step }, (_, index) =>
    point(from + index * step),
  );

const anyPoints = fc
  .array(
    fc.tuple(
      fc.nat(DAY),
      fc.integer({ min: -5000, max: 5000 }),
      fc.nat(900),
      fc.nat(900),
    ),
    { minLength: 1, maxLength: 400, size: 'max' },
  )
  .map(rows =>
    rows
      .map(([at, mean, below, above]) => ({
        at,
        mean,
        min: mean - below,
        max: mean + above,
      }))
      .sort((a, b) => a.at - b.at),
  );

function forAnySeries(check) {
  return fc.property(
    anyPoints,
    fc.integer({ min: 1, max: 200 }),
    (points, columns) => {
      const series = chartSeries(points, { ...A_DAY, columns });
      check({ points, columns, series, kept: series.runs.flat() });
    },
  );
}

const extremesOf = points => [
  Math.min(...points.map(({ min }) => min)),
  Math.max(...points.map(({ max }) => max)),
];

test('thinning keeps the lowest and the highest', () => {
  fc.assert(
    forAnySeries(({ points, series, kept }) => {
      expect(extremesOf(kept)).toEqual(extremesOf(points));
      expect([series.lowest, series.highest]).toEqual(extremesOf(points));
    }),
  );
});

test('thinning keeps the mean', () => {
  fc.assert(
    forAnySeries(({ points, series }) => {
      const total = points.reduce((sum, { mean }) => sum + mean, 0);
      expect(series.mean).toBeCloseTo(total / points.length, 6);
    }),
  );
});

test('thinning leaves at most one point a column', () => {
  fc.assert(
    forAnySeries(({ columns, kept }) => {
      expect(kept.length).toBeLessThanOrEqual(columns);
    }),
  );
});

test('a one-minute spike in a month stays where it happened', () => {
  const points = every(MINUTE, 0, 30 * DAY);
  points[20_000].max = 3000;

  const { runs } = chartSeries(points, {
    start: 0,
    end: 30 * DAY,
    columns: 180,
  });

  const spike = runs[0].find(({ max }) => max === 3000);
  expect(points[20_000].at - spike.at).toBeLessThan(4 * HOUR);
});

test('hours with nothing logged are a gap', () => {
  const points = [
    ...every(MINUTE, 0, 5 * HOUR),
    ...every(MINUTE, 7 * HOUR, DAY),
  ];

  expect(chartSeries(points, A_DAY).runs.map(run => run[0].at)).toEqual([
    0,
    7 * HOUR,
  ]);
});

test('an installation that logs every two hours has no gaps', () => {
  expect(chartSeries(every(2 * HOUR, 0, DAY), A_DAY).runs).toHaveLength(1);
});

test('two points half a day apart are not joined', () => {
  expect(chartSeries([point(HOUR), point(13 * HOUR)], A_DAY).runs).toHaveLength(
    2,
  );
});

test('points outside the period are no series', () => {
  expect(chartSeries([point(-1), point(DAY + 1)], A_DAY)).toBeNull();
});

test.each([
  [DAY - 30 * MINUTE, false],
  [DAY - 2 * HOUR, true],
])(
  'of a day’s series that stops at %i ms, "is behind" is %s',
  (stop, isBehind) => {
    expect(chartSeries(every(15 * MINUTE, 0, stop), A_DAY).isBehind).toBe(
      isBehind,
    );
  },
);

test('a touch in a gap reads the nearest logged point', () => {
  const series = chartSeries([point(HOUR, 1), point(13 * HOUR, 2)], A_DAY);

  expect(nearestPoint(series, 9 * HOUR)).toMatchObject({
    at: 13 * HOUR,
    mean: 2,
  });
});
