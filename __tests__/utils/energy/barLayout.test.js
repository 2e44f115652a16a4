import fc from 'fast-check';
import { barLayout, dayAt } from '../../../src/utils/energy/barLayout';

const BOX = { width: 256, height: 200, textScale: 1 };

const dayOf = (kWh, start) => ({
  start,
  weekday: 'Mon',
  date: '1 Jun',
  solar: { kWh },
  use: { kWh: null },
});

const layoutOf = yields => barLayout(yields.map(dayOf), BOX);

test('a day of zero has a bar, and a day without data a cross', () => {
  const layout = layoutOf([0, null]);

  expect(layout.bars.map(({ x }) => dayAt(layout, x))).toEqual([0]);
  expect(layout.blanks.map(x => dayAt(layout, x))).toEqual([1]);
});

test('only a day with missing hours has faint bars', () => {
  const days = [0, 9].map((missingHours, start) => ({
    ...dayOf(1, start),
    missingHours,
  }));

  const { bars } = barLayout(days, BOX);

  expect(bars.map(({ isFaint }) => isFaint)).toEqual([false, true]);
});

test('a touch beyond either edge reads the nearest day', () => {
  const layout = layoutOf([1, 2, 3]);

  expect([dayAt(layout, -5), dayAt(layout, 999)]).toEqual([0, 2]);
});

test('every bar stands inside the plot, on its own day', () => {
  const kWh = fc.nat(200_000).map(wattHours => wattHours / 1000);

  fc.assert(
    fc.property(fc.array(kWh, { minLength: 7, maxLength: 30 }), yields => {
      const layout = layoutOf(yields);

      layout.bars.forEach((bar, index) => {
        expect(dayAt(layout, bar.x)).toBe(index);
        expect(bar.y).toBeGreaterThanOrEqual(layout.plot.top);
      });
    }),
  );
});
