import fc from 'fast-check';
import { DateTime } from 'luxon';
import { fetchDays, fetchForecast, fetchNights } from '../../src/api/energy';
import { DAY, HOUR } from '../../src/config/constants';
import { totalOf } from '../../src/utils/energy/days';

const SITE = { siteId: 7, timeZone: 'Europe/Amsterdam' };
const timeOf = (iso, zone = SITE.timeZone) =>
  DateTime.fromISO(iso, { zone }).toMillis();
const NOW = timeOf('2027-06-15T12:00');
const YESTERDAY = timeOf('2027-06-14');

/** A `get` that answers with the records given for each `type/interval`. */
const portalWith = replies =>
  jest.fn(async (path, { type, interval }) => ({
    body: { records: replies[`${type}/${interval}`] ?? {} },
  }));

/** A `get` for a steady 1 kW of use, in buckets that count from `start`. */
async function steadyPortal(path, { type, interval, start, end }) {
  const size = interval === 'days' ? DAY : HOUR;
  const Bc = [];
  for (let at = start * 1000; at <= end * 1000; at += size) {
    Bc.push([at, Math.min(size, end * 1000 - at) / HOUR]);
  }
  const bv = Bc.map(([at]) => [at, 13.2]);
  return { body: { records: type === 'kwh' ? { Bc } : { bv } } };
}

async function yesterdayOf(get) {
  const [day] = await fetchDays(get, SITE, { count: 2, now: NOW });
  return day;
}

const hourly = (count, mean) =>
  Array.from({ length: count }, (_, hour) => [YESTERDAY + hour * HOUR, mean]);

const anyDay = fc.nat(730).map(count => NOW + count * DAY);
const anyZone = fc.constantFrom(
  'America/Denver',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Nowhere/Unknown',
  null,
);

describe('days', () => {
  test('yield is all that left the panels, and use all that reached the loads', async () => {
    const flows = {
      Pc: 1,
      Pb: 2,
      Pg: 4,
      Bc: 8,
      Gc: 16,
      gc: 32,
      Gb: 64,
      kwh: 127,
    };
    const records = Object.fromEntries(
      Object.entries(flows).map(([code, kWh]) => [code, [[YESTERDAY, kWh]]]),
    );

    const day = await yesterdayOf(portalWith({ 'kwh/days': records }));

    expect(day).toMatchObject({ solar: { kWh: 7 }, use: { kWh: 57 } });
  });

  test('a day that the reply skips has no data, and the total says so', async () => {
    const get = portalWith({ 'kwh/days': { Bc: [[YESTERDAY, 1.5]] } });

    const days = await fetchDays(get, SITE, { count: 3, now: NOW });

    expect(days.map(({ use }) => use.kWh)).toEqual([null, 1.5, null]);
    expect(totalOf(days, 'use')).toMatchObject({ kWh: 1.5, dayCount: 1 });
  });

  test('panels that were logged at 0 W all day yielded zero', async () => {
    const get = portalWith({ 'custom/days': { Pdc: [[YESTERDAY, 0]] } });

    const { solar } = await yesterdayOf(get);

    expect(solar).toEqual({ kWh: 0, isEstimate: false });
  });

  test('without counters, only the hours that were logged make the estimate', async () => {
    const get = portalWith({
      'custom/days': { Pdc: [[YESTERDAY, 250]] },
      'custom/hours': { Pdc: hourly(6, 250) },
    });

    const { solar } = await yesterdayOf(get);

    expect(solar).toEqual({ kWh: 1.5, isEstimate: true });
  });

  test('counters that miss the DC loads give way to logged power', async () => {
    const get = portalWith({
      'kwh/days': { Gc: [[YESTERDAY, 0.02]] },
      'custom/days': { dc: [[YESTERDAY, 125]] },
      'custom/hours': { dc: hourly(24, 125) },
    });

    const { use } = await yesterdayOf(get);

    expect(use).toEqual({ kWh: 3, isEstimate: true });
  });

  test('an hour of charging without a meter does not cancel the day’s use', async () => {
    const get = portalWith({
      'custom/days': { dc: [[YESTERDAY, -100]] },
      'custom/hours': {
        dc: [...hourly(4, 125), [YESTERDAY + 5 * HOUR, -1000]],
      },
    });

    expect((await yesterdayOf(get)).use.kWh).toBe(0.5);
  });

  test('hourly power is not fetched while the counters agree with logged power', async () => {
    const get = portalWith({
      'kwh/days': { Pb: [[YESTERDAY, 2.3]] },
      'custom/days': { Pdc: [[YESTERDAY, 100]] },
    });

    await yesterdayOf(get);

    expect(get.mock.calls.map(([, query]) => query)).toMatchObject([
      { interval: 'days' },
      { interval: 'days' },
      { interval: 'hours', attributeCodes: ['bv'] },
    ]);
  });

  test.each([
    [24, 0],
    [15, 9],
  ])('a day with %i logged hours misses %i', async (logged, missing) => {
    const get = portalWith({ 'custom/hours': { bv: hourly(logged, 13.2) } });

    expect((await yesterdayOf(get)).missingHours).toBe(missing);
  });

  test('an installation that logs no battery voltage has no missing hours', async () => {
    const get = portalWith({ 'kwh/days': { Pc: [[YESTERDAY, 1.5]] } });

    expect((await yesterdayOf(get)).missingHours).toBe(0);
  });

  test('the hour that is still running is not missing', async () => {
    const get = portalWith({ 'custom/hours': { bv: hourly(5, 13.2) } });
    const now = YESTERDAY + 5.2 * HOUR;

    const [today] = await fetchDays(get, SITE, { count: 1, now });

    expect(today.missingHours).toBe(0);
  });

  test.each([
    ['2027-03-30T06:00', [24, 23, 24, 6]],
    ['2027-11-02T06:00', [24, 25, 24, 6]],
  ])(
    'days follow the local midnight over the clock change before %s',
    async (iso, hours) => {
      const query = { count: 4, now: timeOf(iso) };

      const days = await fetchDays(steadyPortal, SITE, query);

      expect(days.map(({ use }) => Math.round(use.kWh))).toEqual(hours);
    },
  );

  test('in any zone and month, each day gets exactly its own hours', async () => {
    await fc.assert(
      fc.asyncProperty(anyDay, anyZone, async (now, timeZone) => {
        const site = { ...SITE, timeZone };

        const days = await fetchDays(steadyPortal, site, { count: 30, now });

        expect(new Set(days.map(({ date }) => date)).size).toBe(30);
        for (const { start, end, use } of days) {
          expect(use.kWh).toBeCloseTo((end - start) / HOUR, 2);
        }
      }),
      { numRuns: 40 },
    );
  });

  test('in any zone and month, an unbroken log misses no hour', async () => {
    await fc.assert(
      fc.asyncProperty(anyDay, anyZone, async (now, timeZone) => {
        const site = { ...SITE, timeZone };

        const days = await fetchDays(steadyPortal, site, { count: 30, now });

        expect(days.filter(day => day.missingHours !== 0)).toEqual([]);
      }),
      { numRuns: 40 },
    );
  });
});

test('the forecast’s watt-hours become kWh on the installation’s days', async () => {
  const late = timeOf('2027-06-15T23:00');
  const get = portalWith({
    'forecast/hours': {
      solar_yield_forecast: [
        [late, 250],
        [late + HOUR, 1500],
      ],
    },
  });

  const days = await fetchForecast(get, SITE, { now: NOW });

  expect(days).toMatchObject([
    { hours: [{ kWh: 0.25 }] },
    { hours: [{ kWh: 1.5 }] },
  ]);
});

test('a night takes the hours’ highest and lowest, not their means', async () => {
  const bs = [
    [timeOf('2027-06-14T18:00'), 89, 88, 90],
    [timeOf('2027-06-15T06:00'), 64, 61, 66],
  ];

  const [night] = await fetchNights(
    portalWith({ 'custom/hours': { bs } }),
    SITE,
    { now: NOW },
  );

  expect(night).toMatchObject({ evening: 90, low: 61 });
});
