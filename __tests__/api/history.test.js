import { fetchLoggedPoints } from '../../src/api/history';
import { knownAttribute } from '../../src/api/knownAttributes';
import { PortalError } from '../../src/api/PortalError';
import { DAY } from '../../src/config/constants';
import { describeReading } from '../../src/utils/describeReading';
import { answering } from '../../test/replies';

const END = 1731315600_000;
const CHARGE = 'battery/288/Soc';
const SYSTEM_CHARGE = 'system/0/Dc/Battery/Soc';
const REMAINING = 'tank/20/Remaining';
const FRIDGE = 'temperature/24/Temperature';
const REFUSED = new PortalError('refused');

function historyOf(readingId, get, { unit, days = 1, points = 96 } = {}) {
  return fetchLoggedPoints(
    get,
    { siteId: 7 },
    {
      attribute: { ...knownAttribute(readingId), unit },
      info: describeReading(readingId),
      start: END - days * DAY,
      end: END,
      points,
    },
  );
}

function graphOf(readingId, series, formatWithUnit) {
  const { id, instance } = knownAttribute(readingId);
  return {
    records: {
      data: { [id]: series },
      meta: { [id]: { formatWithUnit } },
      instance,
    },
  };
}

const statsOf = (instance, stats) => ({ instance, stats });
const means = points => points.map(({ mean }) => mean);

describe('from Graph', () => {
  test('it asks for the device’s own series, in no more points than can be shown', async () => {
    const get = answering(graphOf(CHARGE, []));

    await historyOf(CHARGE, get);

    expect(get).toHaveBeenCalledWith('/installations/7/widgets/Graph', {
      attributeIds: [51],
      instance: 288,
      start: 1731229200,
      end: 1731315600,
      width: 96,
      pointsPerPixel: 1,
      useMinMax: 1,
    });
  });

  test('points of two and of four numbers are read, with times in milliseconds', async () => {
    const get = answering(
      graphOf(
        CHARGE,
        [
          [60, 70],
          [120, 50, 12, 90],
        ],
        '%.1F %%',
      ),
    );

    expect(await historyOf(CHARGE, get)).toEqual([
      { at: 60_000, mean: 70, min: 70, max: 70 },
      { at: 120_000, mean: 50, min: 12, max: 90 },
    ]);
  });

  test.each([
    [{ 51: false }],
    [{ 51: [] }],
    [{ 47: [[60, 13]] }],
    [[]],
    [false],
    [null],
  ])('data of %j is no history', async data => {
    const get = answering({ records: { data } });

    expect(await historyOf(CHARGE, get)).toEqual([]);
  });

  test.each([
    [REMAINING, '%.0F L', 78, 0.078],
    [REMAINING, '%.3F M3', 0.078, 0.078],
    [FRIDGE, '%.1F °F', 41, 5],
    ['battery/288/TimeToGo', '%.2F h', 1.5, 5400],
  ])(
    '%s written as "%s" comes in the broker’s unit',
    async (id, format, logged, expected) => {
      const get = answering(graphOf(id, [[60, logged]], format));

      const [{ mean }] = await historyOf(id, get);

      expect(mean).toBeCloseTo(expected, 6);
    },
  );

  test('the reply’s own unit wins over the one from discovery', async () => {
    const get = answering(graphOf(FRIDGE, [[60, 5]], '%.1F °C'));

    expect(means(await historyOf(FRIDGE, get, { unit: '°F' }))).toEqual([5]);
  });

  test.each([undefined, '%.1F gal'])(
    'a volume written as %p is not charted',
    async format => {
      const get = answering(graphOf(REMAINING, [[60, 20]], format));

      expect(await historyOf(REMAINING, get)).toEqual([]);
    },
  );

  test('times move onto the clock of a phone that is behind', async () => {
    const body = graphOf(CHARGE, [[600, 70]]);

    const [{ at }] = await historyOf(CHARGE, async () => ({
      body,
      clockLag: 100_000,
    }));

    expect(at).toBe(500_000);
  });

  test.each(['offline', 'timeout', 'busy', 'rejected'])(
    'a request that is %s fails without another',
    async kind => {
      const get = answering(new PortalError(kind));

      await expect(historyOf(CHARGE, get)).rejects.toMatchObject({ kind });
    },
  );
});

describe('from stats', () => {
  const OWN = statsOf(288, { SOC: [[1000, 80]] });
  const NEIGHBOUR = statsOf(289, { SOC: [[1000, 20]] });

  test.each(['refused', 'unreadable', 'failed'])(
    'it stands in for a Graph that is %s',
    async kind => {
      const get = answering(new PortalError(kind), {
        records: [NEIGHBOUR, OWN],
      });

      expect(means(await historyOf(CHARGE, get))).toEqual([80]);
    },
  );

  test('it stands in for a Graph of another device', async () => {
    const get = answering(graphOf('battery/0/Soc', [[60, 20]]), {
      records: [OWN],
    });

    expect(means(await historyOf(CHARGE, get))).toEqual([80]);
  });

  test.each([
    [1, 96, '15mins'],
    [1, 95, 'hours'],
    [7, 163, '2hours'],
    [30, 163, 'days'],
  ])(
    '%i days in %i points are asked for by "%s"',
    async (days, points, interval) => {
      const get = answering(REFUSED, { records: [] });

      await historyOf(CHARGE, get, { days, points });

      expect(get).toHaveBeenLastCalledWith('/installations/7/stats', {
        type: 'custom',
        attributeCodes: ['SOC'],
        show_instance: 1,
        interval,
        start: 1731315600 - days * 86400,
        end: 1731315600,
      });
    },
  );

  test('devices may come as an object', async () => {
    const get = answering(REFUSED, { records: { 0: NEIGHBOUR, 1: OWN } });

    expect(means(await historyOf(CHARGE, get))).toEqual([80]);
  });

  test('another device’s series is never taken', async () => {
    const get = answering(REFUSED, { records: [NEIGHBOUR] });

    expect(await historyOf(CHARGE, get)).toEqual([]);
  });

  test('a series that may merge several batteries is never taken', async () => {
    const get = answering(REFUSED, { records: { SOC: [[1000, 50]] } });

    expect(await historyOf(CHARGE, get)).toEqual([]);
  });

  test.each([
    [{ bs: false }, []],
    [[], []],
    [{ bs: [[1000, 50, 12, 90]] }, [{ at: 1000, mean: 50, min: 12, max: 90 }]],
  ])('the system’s records %j give %j', async (records, points) => {
    const get = answering(REFUSED, { records });

    expect(await historyOf(SYSTEM_CHARGE, get)).toEqual(points);
  });

  test('a temperature takes its unit from discovery', async () => {
    const get = answering(REFUSED, {
      records: [statsOf(24, { tsT: [[1000, 4]] })],
    });

    expect(means(await historyOf(FRIDGE, get, { unit: '°C' }))).toEqual([4]);
  });

  test('a temperature of no known unit is not charted', async () => {
    const get = answering(REFUSED, {
      records: [statsOf(24, { tsT: [[1000, 4]] })],
    });

    expect(await historyOf(FRIDGE, get)).toEqual([]);
  });

  test('a volume is not charted, since its unit differs from reply to reply', async () => {
    const get = answering(REFUSED, {
      records: [statsOf(20, { tr: [[1000, 0.078]] })],
    });

    expect(await historyOf(REMAINING, get, { unit: 'L' })).toEqual([]);
  });
});
