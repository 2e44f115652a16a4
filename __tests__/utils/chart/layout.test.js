import fc from 'fast-check';
import { DAY, HOUR } from '../../../src/config/constants';
import { chartLayout } from '../../../src/utils/chart/layout';
import { chartSeries } from '../../../src/utils/chart/series';
import { describeReading } from '../../../src/utils/describeReading';
import { aPanel } from '../../../test/panels';

const END = Date.UTC(2027, 5, 15, 12);
const MEAN_LETTER_WIDTH = 6;
const BOX = { width: 326, height: 220, hasAxes: true };

function layoutOf(values, { panel: fields, box, days = 1, end = END } = {}) {
  const panel = aPanel(fields);
  const start = end - days * DAY;
  const points = values.map((mean, hour) => ({
    at: start + hour * HOUR,
    mean,
    min: mean,
    max: mean,
  }));
  const series = chartSeries(points, { start, end, columns: 96 });
  return chartLayout(series, describeReading(panel.readingId), panel, {
    ...BOX,
    ...box,
  });
}

const labelsOf = layout => layout.valueTicks.map(({ label }) => label);

test('the value axis is in the panel’s unit', () => {
  const panel = { readingId: 'tank/20/Remaining', unit: 'L' };

  expect(labelsOf(layoutOf([0.02, 0.1], { panel }))).toEqual([
    '20',
    '40',
    '60',
    '80',
    '100',
  ]);
});

test('a limit in °F lies level with the same temperature of the curve', () => {
  const panel = {
    readingId: 'temperature/24/Temperature',
    unit: '°F',
    warnHigh: 46.4,
  };

  const layout = layoutOf([2, 9], { panel });

  expect(layout.limits[0].y).toBeCloseTo(layout.y(8));
});

test('the nearest limit is always in view, and one that would flatten the curve further is not', () => {
  const layout = layoutOf([90, 95], { panel: { warnLow: 30, critLow: 5 } });

  expect(layout.limits).toMatchObject([{ value: 30, level: 'warning' }]);
});

test('a small chart gives its height to the curve rather than a far limit', () => {
  const layout = layoutOf([90, 95], {
    panel: { warnLow: 30 },
    box: { hasAxes: false },
  });

  expect(layout.limits).toEqual([]);
});

test('a battery that stayed full has no axis past 100 %', () => {
  expect(labelsOf(layoutOf([100, 100])).pop()).toBe('100');
});

test('a reading that stayed at zero has no axis below it', () => {
  expect(labelsOf(layoutOf([0, 0]))[0]).toBe('0');
});

const anyValues = fc.array(
  fc.integer({ min: -1e7, max: 1e7 }).map(value => value / 1000),
  { minLength: 1, maxLength: 24 },
);
const VOLTS = { readingId: 'battery/256/Dc/0/Voltage', unit: 'V' };

test('every value lies within the plot', () => {
  fc.assert(
    fc.property(anyValues, values => {
      const { y, plot } = layoutOf(values, { panel: VOLTS });

      expect(Math.min(...values.map(y))).toBeGreaterThan(plot.top - 0.01);
      expect(Math.max(...values.map(y))).toBeLessThan(plot.bottom + 0.01);
    }),
  );
});

test('the value axis has several labels, each its line’s own value', () => {
  fc.assert(
    fc.property(anyValues, values => {
      const { valueTicks } = layoutOf(values, { panel: VOLTS });

      expect(valueTicks.length).toBeGreaterThan(1);
      valueTicks.forEach(({ label, value }) =>
        expect(Number(label)).toBeCloseTo(value, 6),
      );
    }),
  );
});

test('the time axis of a small phone has labels, which never overlap', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(1, 7, 30),
      fc.nat(365 * 24),
      fc.constantFrom(1, 1.3),
      (days, hours, textScale) => {
        const { timeTicks } = layoutOf([50], {
          days,
          end: END + hours * HOUR,
          box: { width: 256, textScale },
        });

        const spaces = timeTicks
          .slice(1)
          .map(({ x }, index) => x - timeTicks[index].x);
        expect(timeTicks.length).toBeGreaterThan(1);
        expect(Math.min(...spaces)).toBeGreaterThan(
          timeTicks[0].label.length * MEAN_LETTER_WIDTH * textScale,
        );
      },
    ),
  );
});
