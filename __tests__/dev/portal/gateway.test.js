import { LOGINS } from '../../../dev/logins';
import { BOAT, createSimulatedPortal, VAN } from '../../../dev/portal';
import { listenTo, NOON, pass, pathsOf, QUIETLY } from './helpers';

const LEVEL = 'tank/20/Level';
const SERIAL = 'system/0/Serial';
let portal;

async function wakeVan(filter) {
  const client = await listenTo(portal, { filter });
  await client.ask('keepalive');
  return client;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  portal = createSimulatedPortal({ moving: false });
});
afterEach(() => jest.useRealTimers());

describe('a sleeping gateway', () => {
  test('leaves only its retained serial to a new subscriber', async () => {
    const client = await listenTo(portal);

    await pass(10);

    expect(client.take()).toMatchObject([{ path: SERIAL, retain: true }]);
  });

  test('answers a read without waking', async () => {
    const client = await listenTo(portal);

    const answers = await client.ask(LEVEL);

    expect(answers).toMatchObject([{ path: LEVEL, text: '{"value":68}' }]);
    expect(portal.isAwake(VAN.siteId)).toBe(false);
  });

  test('answers a read of a subtree', async () => {
    const client = await listenTo(portal);

    const answers = await client.ask('gps/1/Position');

    expect(pathsOf(answers)).toEqual([
      'gps/1/Position/Latitude',
      'gps/1/Position/Longitude',
    ]);
  });

  test('answers a keepalive with every value, then says it is done', async () => {
    const client = await listenTo(portal);

    const answers = await client.ask('keepalive');

    expect(pathsOf(answers)).toEqual([
      ...Object.keys(VAN.readings),
      'full_publish_completed',
    ]);
  });
});

describe('a gateway that is awake', () => {
  test('sends only heartbeats while nothing changes', async () => {
    const client = await wakeVan();

    await pass(7);

    expect(pathsOf(client.take())).toEqual(['heartbeat', 'heartbeat']);
  });

  test('sends the values that move and no others', async () => {
    portal = createSimulatedPortal();
    const client = await wakeVan('battery/+/#');

    await pass(20);

    const paths = pathsOf(client.take());
    expect(paths).toContain('battery/256/Dc/0/Power');
    expect(paths).not.toContain('battery/256/Dc/1/Voltage');
  });

  test('sleeps with no timer left a minute after the last keepalive', async () => {
    const client = await wakeVan();
    await pass(30);
    await client.ask(SERIAL, QUIETLY);

    await pass(59);
    expect(portal.isAwake(VAN.siteId)).toBe(true);
    await pass(1);
    expect(portal.isAwake(VAN.siteId)).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('sends a change made during a silence only when asked', async () => {
    const client = await wakeVan(LEVEL);

    portal.silenceGateway(VAN.siteId, true);
    portal.setValue(VAN.siteId, LEVEL, 20);
    portal.silenceGateway(VAN.siteId, false);
    await pass(10);

    expect(client.take()).toEqual([]);
    expect(await client.ask(SERIAL, QUIETLY)).toEqual([]);
    expect(await client.ask('keepalive')).toMatchObject([
      { text: '{"value":20}' },
    ]);
  });

  test('empties the topics of a removed device and forgets them', async () => {
    const client = await wakeVan(LEVEL);

    portal.removeDevice(VAN.siteId, 'tank/20');
    await pass();

    expect(client.take()).toMatchObject([{ text: '' }]);
    expect(await client.ask('keepalive')).toEqual([]);
  });

  test('moves the values of a renumbered device to its new topics', async () => {
    portal.setValue(VAN.siteId, LEVEL, 40);
    const client = await wakeVan('tank/+/Level');

    portal.renumberDevice(VAN.siteId, 'tank/20', 30);
    await pass();

    expect(client.take()).toMatchObject([
      { path: LEVEL, text: '' },
      { path: 'tank/30/Level', text: '{"value":40}' },
    ]);
  });
});

describe('old firmware', () => {
  beforeEach(() => portal.setOldFirmware(VAN.siteId, true));

  test('sends no heartbeat and no end of its full publish', async () => {
    const client = await listenTo(portal, { filter: '+' });

    const answers = await client.ask('keepalive');
    await pass(10);

    expect([...answers, ...client.take()]).toEqual([]);
  });

  test('retains its values for a later subscriber', async () => {
    await wakeVan();

    const latecomer = await listenTo(portal, { filter: LEVEL });

    expect(latecomer.take()).toMatchObject([{ path: LEVEL, retain: true }]);
  });

  test('takes keepalive options for a filter, and empties its topics', async () => {
    const client = await wakeVan(LEVEL);
    await pass(30);

    await client.ask('keepalive', QUIETLY);
    await pass(30);

    expect(client.take()).toMatchObject([{ text: '' }]);
  });

  test('stays awake on a read of its serial', async () => {
    const client = await wakeVan();
    await pass(30);

    await client.ask(SERIAL, QUIETLY);
    await pass(45);

    expect(portal.isAwake(VAN.siteId)).toBe(true);
  });
});

describe('the broker', () => {
  test('refuses a good token with the e-mail of another account', async () => {
    const login = { ...LOGINS.one, email: LOGINS.several.email };

    const client = await listenTo(portal, { login });

    expect(client.events).toEqual(['error', 'close']);
  });

  test.each([BOAT.portalId, '+'])(
    'grants the van owner no filter on %s',
    async portalId => {
      const client = await listenTo(portal, {
        login: LOGINS.one,
        site: { portalId },
      });

      expect(client.events).toEqual(['connect', 'refused']);
    },
  );

  test('closes its sockets and refuses new ones when blocked', async () => {
    const first = await listenTo(portal);

    portal.blockBroker(true);
    const second = await listenTo(portal);

    expect(first.events).toEqual(['connect', 'close']);
    expect(second.events).toEqual(['error', 'close']);
  });

  test('says nothing to a socket that was dropped silently', async () => {
    const client = await wakeVan();

    portal.dropSockets({ silently: true });

    expect(await client.ask('keepalive')).toEqual([]);
    expect(client.events).toEqual(['connect']);
  });

  test('counts the bytes of a read and its answer with their framing', async () => {
    const client = await listenTo(portal);
    const topicBytes = 2 + `N/${VAN.portalId}/${LEVEL}`.length;
    const answerBytes = 2 + 2 + topicBytes + '{"value":68}'.length;
    portal.clearRecords();

    await client.ask(LEVEL);

    expect(portal.traffic).toEqual({
      up: 6 + 2 + topicBytes,
      down: answerBytes,
      gatewayUpload: answerBytes,
    });
  });
});
