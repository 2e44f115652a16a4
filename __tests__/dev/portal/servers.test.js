import { once } from 'node:events';
import axios from 'axios';
import mqtt from 'mqtt';
import { LOGINS } from '../../../dev/logins';
import { createSimulatedPortal, VAN } from '../../../dev/portal';
import { startServers } from '../../../dev/portal/servers';
import { createPortalClient } from '../../../src/api/portalClient';
import { createBroker } from '../../../src/services/feed/broker';

let portal;
let servers;

const fetchUser = () =>
  createPortalClient({ baseURL: servers.portalUrl }).get(
    '/users/me',
    LOGINS.one,
  );

const control = (name, args) =>
  axios.post(`${servers.controlUrl}/${name}`, args, { validateStatus: null });

const openSocket = ({ email, token } = LOGINS.one) =>
  mqtt.connect(servers.brokerUrl, {
    username: email,
    password: `Token ${token}`,
    reconnectPeriod: 0,
  });

beforeEach(async () => {
  portal = createSimulatedPortal({ moving: false });
  servers = await startServers(portal);
});
afterEach(() => servers.close());

test("the app's portal client signs in over HTTP", async () => {
  const { body } = await fetchUser();

  expect(body.user.email).toBe(LOGINS.one.email);
});

test("the app's broker connection hears a value over a WebSocket", async () => {
  const message = await new Promise((resolve, reject) => {
    const connection = createBroker({ url: servers.brokerUrl }).connect(
      { installation: VAN, ...LOGINS.one },
      {
        onOpen: () =>
          connection.subscribe(['battery/+/Soc'], connection.requestEverything),
        onMessage: resolve,
        onClose: reject,
        onTraffic: () => {},
      },
    );
  });

  expect(message).toMatchObject({
    id: 'battery/256/Soc',
    value: 82,
    isRetained: false,
  });
});

test('the serial arrives marked as retained', async () => {
  const client = openSocket().subscribe(`N/${VAN.portalId}/#`);

  const [, , packet] = await once(client, 'message');

  expect(packet.retain).toBe(true);
});

test('the broker refuses a wrong token', async () => {
  const client = openSocket({ ...LOGINS.one, token: 'wrong' });

  const [error] = await once(client, 'error');

  expect(error.message).toBe('Connection refused: Not authorized');
});

test('blocking the broker closes an open socket', async () => {
  const client = openSocket();
  await once(client, 'connect');

  portal.blockBroker(true);
  await once(client, 'close');

  expect(client.connected).toBe(false);
});

test('a portal sent offline over HTTP cannot be reached', async () => {
  await control('goOffline', [true]);

  await expect(fetchUser()).rejects.toMatchObject({ kind: 'offline' });
});

test('the control address shows which gateway is silenced', async () => {
  await control('silenceGateway', [VAN.siteId, true]);

  const { data } = await axios.get(servers.controlUrl);

  expect(data.installations.map(({ silenced }) => silenced)).toEqual([
    true,
    false,
    false,
  ]);
});

test.each([
  ['adapter', [], 404],
  ['goOffline', { on: true }, 400],
  ['setValue', [7, 'tank/20/Level', 1], 400],
])('calling %s with %j is refused with %d', async (name, args, status) => {
  expect((await control(name, args)).status).toBe(status);
});
