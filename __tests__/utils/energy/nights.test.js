import fc from 'fast-check';
import { DateTime } from 'luxon';
import { HOUR } from '../../../src/config/constants';
import {
  lastNights,
  unaidedDrops,
  withCharge,
} from '../../../src/utils/energy/nights';

const ZONE = 'Europe/Amsterdam';
const timeOf = iso => DateTime.fromISO(iso, { zone: ZONE }).toMillis();
const nightBefore = date => lastNights(timeOf(`${date}T12:00`), ZONE)[0];
const JUNE = nightBefore('2027-06-15');

const hours = (count, valueOf) =>
  Array.from({ length: count }, (_, index) => valueOf(index));
const falling = count => hours(count, index => 90 - 2 * index);

/** Reads a night from one value an hour, from 18:00. Null is an hour not logged. */
function read(night, { charge, solar = [], shore = [], generator = [] }) {
  const series = values =>
    values
      .map((mean, index) => ({
        at: night.start + index * HOUR,
        mean,
        min: mean,
        max: mean,
      }))
      .filter(({ mean }) => mean !== null);
  return withCharge(night, {
    charge: series(charge),
    solar: series(solar),
    shore: series(shore),
    generator: series(generator),
  });
}

test('a night on battery alone has its evening, its low and no mark', () => {
  const night = read(JUNE, { charge: falling(16) });

  expect(night).toMatchObject({ evening: 90, low: 60, marks: [] });
});

describe('a clock change', () => {
  test('forward makes a short night, not a gap', () => {
    const night = read(nightBefore('2027-03-28'), { charge: falling(15) });

    expect(night).toMatchObject({ low: 62, marks: [] });
  });

  test('forward still ends the night at 10:00', () => {
    const night = read(nightBefore('2027-03-28'), { charge: falling(20) });

    expect(night.low).toBe(62);
  });

  test('back makes a long night, whose extra hour counts', () => {
    const night = read(nightBefore('2027-10-31'), { charge: falling(20) });

    expect(night).toMatchObject({ low: 58, marks: [] });
  });

  test('back shows a gap if the repeated hour is missing', () => {
    const charge = falling(17).map((each, hour) => (hour === 9 ? null : each));

    expect(read(nightBefore('2027-10-31'), { charge }).marks).toEqual(['gap']);
  });
});

describe('charging', () => {
  const SUMMER = [
    88, 91, 92, 91, 89, 87, 85, 83, 81, 79, 78, 81, 85, 90, 95, 99,
  ];

  test('a night on shore power is marked, though the charge stays at 100 %', () => {
    const night = read(JUNE, {
      charge: hours(16, () => 100),
      shore: hours(16, () => 120),
    });

    expect(night).toMatchObject({ evening: 100, low: 100, marks: ['shore'] });
  });

  test('a battery that an unmeasured charger keeps full is marked', () => {
    const night = read(JUNE, { charge: hours(16, () => 99.8) });

    expect(night.marks).toEqual(['full']);
  });

  test('a generator at 02:00 is marked, and does not hide the low before it', () => {
    const night = read(JUNE, {
      charge: [...falling(8), ...hours(8, () => 95)],
      generator: hours(16, hour => (hour === 8 ? 3000 : null)),
    });

    expect(night).toMatchObject({ low: 76, marks: ['generator'] });
  });

  test('a rise in the dark is marked, whatever charged', () => {
    const night = read(JUNE, { charge: [...falling(7), ...falling(9)] });

    expect(night.marks).toEqual(['charged']);
  });

  test('an engine before dawn is marked while the panels give nothing', () => {
    const night = read(JUNE, { charge: SUMMER, solar: hours(16, () => 0) });

    expect(night.marks).toEqual(['charged']);
  });

  test.each([
    ['measured', hours(16, hour => (hour < 3 || hour > 10 ? 90 : 0))],
    ['not measured', []],
  ])('evening and morning sun that is %s marks nothing', (_, solar) => {
    const night = read(JUNE, { charge: SUMMER, solar });

    expect(night).toMatchObject({ evening: 92, low: 78, marks: [] });
  });

  test('a monitor that flickers by a percent marks nothing', () => {
    const charge = hours(16, hour => 80 + (hour % 2));

    expect(read(JUNE, { charge }).marks).toEqual([]);
  });
});

describe('gaps', () => {
  test('a night whose log stops at midnight has no low', () => {
    const night = read(JUNE, { charge: falling(6) });

    expect(night).toMatchObject({ evening: 90, low: null, marks: ['gap'] });
  });

  test('a night without data is kept, and says so', () => {
    const night = read(JUNE, { charge: [] });

    expect(night).toMatchObject({ evening: null, low: null, marks: ['empty'] });
  });

  test('any missing hour marks the night', () => {
    const lost = fc.uniqueArray(fc.nat(15), { minLength: 1, maxLength: 15 });

    fc.assert(
      fc.property(lost, lostHours => {
        const charge = falling(16).map((each, hour) =>
          lostHours.includes(hour) ? null : each,
        );

        expect(read(JUNE, { charge }).marks).toEqual(['gap']);
      }),
    );
  });

  test('at 07:30 last night is unfinished, which is no gap', () => {
    const [night] = lastNights(timeOf('2027-06-15T07:30'), ZONE);

    expect(read(night, { charge: falling(13) }).marks).toEqual(['unfinished']);
  });
});

test('at 02:00 the night under way is not one of the last seven', () => {
  const [night] = lastNights(timeOf('2027-06-15T02:00'), ZONE);

  expect(night.date).toBe('13 Jun');
});

test('there are always seven different nights, each from 18:00 and in the past', () => {
  const time = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
  const zones = fc.constantFrom(ZONE, 'America/Santiago', 'Asia/Kathmandu');

  fc.assert(
    fc.property(time, zones, (now, zone) => {
      const nights = lastNights(now, zone);

      expect(new Set(nights.map(({ date }) => date)).size).toBe(7);
      for (const { start, end } of nights) {
        expect(DateTime.fromMillis(start, { zone }).hour).toBe(18);
        expect(end).toBeLessThanOrEqual(now);
      }
    }),
  );
});

test('the range of drops leaves marked nights out', () => {
  const drops = unaidedDrops([
    { evening: 90, low: 70, marks: [] },
    { evening: 100, low: 100, marks: ['shore'] },
    { evening: 80, low: 55, marks: [] },
  ]);

  expect(drops).toEqual({ least: 20, most: 25, count: 2 });
});
