import { LOGINS } from '../../../dev/logins';
import { BOAT, CABIN, createSimulatedPortal, VAN } from '../../../dev/portal';
import { fetchSite, httpClient, NOON, pass } from './helpers';

const END = NOON / 1000;
const WEEK = { start: END - 7 * 86_400, end: END };
let portal;

async function recordOf(site, code) {
  const { records } = await fetchSite(portal, site, 'diagnostics', {
    count: 1000,
  });
  return records.find(record => record.code === code);
}

async function installationsOf(login, params) {
  const http = httpClient(portal, login);
  const { user } = (await http.get('/users/me')).data;
  const reply = await http.get(`/users/${user.id}/installations`, { params });
  return reply.data.records;
}

const failureOf = request => request.catch(error => error);

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  portal = createSimulatedPortal({ moving: false });
});
afterEach(() => jest.useRealTimers());

describe('accounts', () => {
  test.each([
    ['several', [VAN.name, BOAT.name, CABIN.name]],
    ['one', [VAN.name]],
    ['none', []],
    ['monitorOnly', [BOAT.name]],
  ])('the login "%s" lists %j', async (login, names) => {
    const records = await installationsOf(LOGINS[login]);

    expect(records.map(({ name }) => name)).toEqual(names);
  });

  test('a monitor is refused diagnostics', async () => {
    const http = httpClient(portal, LOGINS.monitorOnly);

    const error = await failureOf(
      http.get(`/installations/${BOAT.siteId}/diagnostics`),
    );

    expect(error.response.status).toBe(403);
  });

  test('extended tank levels come only by instance', async () => {
    const [boat] = await installationsOf(LOGINS.monitorOnly, { extended: 1 });

    const levels = boat.extended.find(({ code }) => code === 'tl');
    expect(levels.rawValue).toBeUndefined();
    expect(levels.instances).toMatchObject({
      20: { rawValue: 72 },
      22: { rawValue: 24 },
    });
  });
});

describe('diagnostics', () => {
  test('come a hundred to a page', async () => {
    const first = await fetchSite(portal, BOAT, 'diagnostics');
    const second = await fetchSite(portal, BOAT, 'diagnostics', { page: 2 });

    expect(first.records).toHaveLength(100);
    expect(second.records).toHaveLength(first.num_records - 100);
  });

  test.each([
    ['battery/256/TimeToGo', 367_200, { code: 'TTG', rawValue: 102 }],
    ['tank/20/Remaining', 0.078, { code: 'tr', rawValue: '78' }],
    ['battery/256/Soc', 28.04, { code: 'SOC', formattedValue: '28.0 %' }],
    ['gps/1/Altitude', 9, { code: 'la', instance: 0, rawValue: 9 }],
  ])('log %s of %d as %j', async (readingId, value, expected) => {
    portal.setValue(VAN.siteId, readingId, value);

    expect(await recordOf(VAN, expected.code)).toMatchObject(expected);
  });

  test('change only once per logging interval', async () => {
    portal = createSimulatedPortal();
    const first = await recordOf(CABIN, 'SOC');

    await pass(899);
    expect(await recordOf(CABIN, 'SOC')).toEqual(first);
    await pass(1);
    expect((await recordOf(CABIN, 'SOC')).rawValue).not.toBe(first.rawValue);
  });

  test('show a set value as a newer upload, even within the same second', async () => {
    portal.setValue(VAN.siteId, 'battery/256/Soc', 50);
    const before = await recordOf(VAN, 'SOC');

    portal.setValue(VAN.siteId, 'battery/256/Soc', 49);

    const after = await recordOf(VAN, 'SOC');
    expect(after.timestamp).toBeGreaterThan(before.timestamp);
  });

  test('stay as they were while the gateway is silenced', async () => {
    const before = await recordOf(VAN, 'SOC');

    portal.silenceGateway(VAN.siteId, true);
    portal.setValue(VAN.siteId, 'battery/256/Soc', 20);
    await pass(600);

    expect(await recordOf(VAN, 'SOC')).toEqual(before);
  });
});

describe('history', () => {
  test('a graph has no more points than its width allows', async () => {
    const params = {
      ...WEEK,
      attributeIds: [51],
      instance: 256,
      width: 84,
      useMinMax: 1,
    };

    const { records } = await fetchSite(portal, VAN, 'widgets/Graph', params);

    expect(records.data[51]).toHaveLength(168);
    expect(records.data[51][0]).toHaveLength(4);
  });

  test('a graph of another instance is empty', async () => {
    const { records } = await fetchSite(portal, VAN, 'widgets/Graph', {
      attributeCodes: ['SOC'],
    });

    expect(records.data).toEqual({ 51: [] });
  });

  test('stats tell devices apart when asked to', async () => {
    const params = { type: 'custom', attributeCodes: ['tl'], show_instance: 1 };

    const { records } = await fetchSite(portal, VAN, 'stats', params);

    expect(records.map(({ instance }) => instance)).toEqual([20, 21, 22]);
  });

  test('stats count their buckets from the start asked for', async () => {
    const { records } = await fetchSite(portal, VAN, 'stats', {
      start: END - 7000,
    });

    expect(records.bs.map(([at]) => at)).toEqual([
      NOON - 7_000_000,
      NOON - 3_400_000,
    ]);
  });

  test.each([
    { type: 'tides' },
    { start: 'soon' },
    { start: END - 32 * 86_400 },
  ])('stats refuse %j', async params => {
    const error = await failureOf(fetchSite(portal, VAN, 'stats', params));

    expect(error.status).toBe(400);
  });

  test("a day's solar energy agrees with the charger's own count", async () => {
    portal = createSimulatedPortal();
    const midnight = END - 12 * 3600;
    const params = {
      type: 'kwh',
      interval: 'days',
      start: midnight - 86_400,
      end: midnight,
    };

    const { totals } = await fetchSite(portal, VAN, 'stats', params);

    const counted = portal.valueOf(
      VAN.siteId,
      'solarcharger/258/History/Daily/1/Yield',
    );
    expect(totals.Pc + totals.Pb).toBeCloseTo(counted, 1);
  });
});

describe('the alarm log', () => {
  test('reports no success when it is empty', async () => {
    expect(await fetchSite(portal, VAN, 'alarm-log')).toMatchObject({
      success: false,
    });
  });

  test('lists active alarms before newer, cleared ones', async () => {
    portal.raiseAlarm(VAN.siteId, { description: 'Low', started: NOON - 5000 });
    const id = portal.raiseAlarm(VAN.siteId, { description: 'Hot' });
    portal.clearAlarm(VAN.siteId, id);

    const { records } = await fetchSite(portal, VAN, 'alarm-log');

    expect(records).toMatchObject([
      { description: 'Low', isActive: 1, started: END - 5, cleared: null },
      { description: 'Hot', isActive: 0, cleared: END },
    ]);
  });
});

describe('faults', () => {
  test.each([
    ['rejectTokens', { status: 401 }],
    ['goOffline', { code: 'ERR_NETWORK' }],
    ['timeOut', { code: 'ECONNABORTED' }],
  ])('%s fails a request with %j', async (control, expected) => {
    portal[control](true);

    const failure = failureOf(httpClient(portal).get('/users/me'));
    await pass(10);

    expect(await failure).toMatchObject(expected);
  });

  test('a scripted answer is given only as often as asked', async () => {
    const http = httpClient(portal);
    portal.answerNext('users/me', {
      status: 429,
      headers: { 'Retry-After': 7 },
    });

    const first = await failureOf(http.get('/users/me'));
    const second = await http.get('/users/me');

    expect(first.response.headers['retry-after']).toBe('7');
    expect(second.status).toBe(200);
  });

  test('a late answer holds the values of when it was asked', async () => {
    portal.answerNext('diagnostics', { delayMs: 5000 });
    const late = recordOf(VAN, 'SOC');
    await pass(1);

    portal.setValue(VAN.siteId, 'battery/256/Soc', 20);
    await pass(4);

    expect((await late).rawValue).toBe(82);
  });

  test('an aborted request leaves no timer behind', async () => {
    const controller = new AbortController();
    portal.timeOut(true);
    const failure = failureOf(
      httpClient(portal).get('/users/me', { signal: controller.signal }),
    );
    await pass(1);

    controller.abort();

    expect((await failure).code).toBe('ERR_CANCELED');
    expect(jest.getTimerCount()).toBe(0);
  });
});
