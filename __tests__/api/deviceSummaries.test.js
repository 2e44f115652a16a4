import fc from 'fast-check';
import { fetchDeviceSummaries } from '../../src/api/deviceSummaries';
import { PortalError } from '../../src/api/PortalError';
import { answering } from '../../test/replies';

const installation = { siteId: 5 };

function widgetOf(fields) {
  const entry = {
    dbusServiceType: 'battery',
    instance: 1,
    dbusPath: '/Soc',
    formatWithUnit: '%.1F %%',
    rawValue: '64.5',
    valueEnum: null,
    secondsAgo: 20,
    ...fields,
  };
  return { records: { data: { 51: entry, hasOldData: false } } };
}

async function recordOf(fields) {
  const get = answering(widgetOf(fields));
  const [record] = await fetchDeviceSummaries(get, installation, [
    { id: 'battery/1' },
  ]);
  return record;
}

test('a value is dated by its age', async () => {
  jest.useFakeTimers({ now: 100_000 });

  expect(await recordOf()).toMatchObject({ value: 64.5, at: 80_000 });
});

test('a state is its number, not its name', async () => {
  const alarm = {
    dbusPath: '/Alarms/LowSoc',
    formatWithUnit: '%s',
    rawValue: 'Alarm',
    valueEnum: 2,
  };

  expect((await recordOf(alarm)).value).toBe(2);
});

test('a value that the portal marks as invalid is no value', async () => {
  expect((await recordOf({ isValid: 0 })).value).toBeNull();
});

test('a widget that is gone costs only its own device', async () => {
  const get = answering(new PortalError('refused'), widgetOf());
  const devices = [
    { id: 'solarcharger/2' },
    { id: 'tank/3' },
    { id: 'battery/1' },
  ];

  const records = await fetchDeviceSummaries(get, installation, devices);

  expect(records).toMatchObject([{ id: 'battery/1/Soc' }]);
});

test('a widget of nonsense gives no records', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async data => {
      const get = answering({ records: { data } });

      const records = await fetchDeviceSummaries(get, installation, [
        { id: 'battery/1' },
      ]);

      expect(records).toEqual([]);
    }),
  );
});
