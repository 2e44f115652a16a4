import fc from 'fast-check';
import { fetchAlarmLog } from '../../src/api/alarmLog';

const SITE = { siteId: 7 };

const aRow = fields => ({
  idAlarm: 1,
  instance: 3,
  idDataAttribute: 900,
  description: 'Voltage',
  device: 'Battery Monitor',
  customName: '',
  nameEnum: null,
  started: 2000,
  cleared: 2060,
  isActive: 0,
  ...fields,
});

const rowsFrom = (highestId, count, fields) =>
  Array.from({ length: count }, (_, index) =>
    aRow({ idAlarm: highestId - index, ...fields }),
  );

const ACTIVE = { isActive: 1, cleared: null };

const portalWith = rows =>
  jest.fn(async (path, { count, page }) => ({
    body: {
      records: rows.slice((page - 1) * count, page * count),
      num_records: rows.length,
    },
  }));

async function alarmOf(fields) {
  const { alarms } = await fetchAlarmLog(
    portalWith([aRow(fields)]),
    SITE,
    null,
  );
  return alarms[0];
}

test('an empty log, which the portal calls a failure, has no alarms', async () => {
  const get = async () => ({
    body: { success: false, error_code: 'no_results_found' },
  });

  expect(await fetchAlarmLog(get, SITE, null)).toEqual({
    alarms: [],
    hasEveryActive: true,
  });
});

test('any other reply without records is unreadable, not empty', async () => {
  const get = async () => ({ body: { success: false } });

  await expect(fetchAlarmLog(get, SITE, null)).rejects.toMatchObject({
    kind: 'unreadable',
  });
});

test.each([
  ['Voltage', null, 'Voltage alarm', 'critical'],
  ['Overload alarm', 'Warning', 'Overload alarm', 'warning'],
  ['Charge  state\n', 'Fault', 'Charge state: Fault', 'critical'],
])(
  '%j in the state %s reads "%s"',
  async (description, nameEnum, title, level) => {
    expect(await alarmOf({ description, nameEnum })).toMatchObject({
      title,
      level,
    });
  },
);

test('a device goes by its owner’s name when it has one', async () => {
  expect((await alarmOf({ customName: 'House' })).deviceName).toBe('House');
  expect((await alarmOf({ customName: '' })).deviceName).toBe(
    'Battery Monitor',
  );
});

test('a well-known alarm names the device’s own reading of it', async () => {
  const { readingId } = await alarmOf({ idDataAttribute: 119 });

  expect(readingId).toBe('battery/3/Alarms/LowVoltage');
});

test('a long history costs one request at the first read', async () => {
  const get = portalWith(rowsFrom(500, 500));

  await fetchAlarmLog(get, SITE, null);

  expect(get).toHaveBeenCalledTimes(1);
});

test('it reads on until it meets an ended alarm that it knows', async () => {
  const get = portalWith([...rowsFrom(20, 6, ACTIVE), ...rowsFrom(500, 400)]);

  const { alarms } = await fetchAlarmLog(get, SITE, 494);

  expect(alarms.filter(({ id }) => id > 494)).toHaveLength(6);
  expect(get).toHaveBeenCalledTimes(3);
});

test('it says so when it gave up on too many active alarms', async () => {
  const get = portalWith(rowsFrom(500, 500, ACTIVE));

  const { alarms, hasEveryActive } = await fetchAlarmLog(get, SITE, null);

  expect(alarms).toHaveLength(50);
  expect(hasEveryActive).toBe(false);
});

test('whatever a field holds, an alarm has an id, a start and a title', async () => {
  const anyField = fc.constantFrom(...Object.keys(aRow()));
  await fc.assert(
    fc.asyncProperty(anyField, fc.jsonValue(), async (field, value) => {
      const get = portalWith([aRow({ [field]: value })]);

      const { alarms } = await fetchAlarmLog(get, SITE, null);

      const isSound = ({ id, startedAt, title }) =>
        Number.isInteger(id) && startedAt > 0 && title.length > 0;
      expect(alarms.every(isSound)).toBe(true);
    }),
  );
});
