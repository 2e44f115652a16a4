import fc from 'fast-check';
import { fetchInstallations, fetchUser } from '../../src/api/account';
import { answering } from '../../test/replies';

async function installationFrom(fields) {
  const records = [{ idSite: 5, name: 'Sloop', identifier: 'ab12', ...fields }];
  const [installation] = await fetchInstallations(answering({ records }), 7);
  return installation;
}

test('a user reply without an id is unreadable', async () => {
  const get = answering({ user: { email: 'one@example.com' } });

  await expect(fetchUser(get)).rejects.toMatchObject({ kind: 'unreadable' });
});

test('an installation is known by its account and its site', async () => {
  expect(await installationFrom({ last_timestamp: 1000 })).toMatchObject({
    id: '7-5',
    name: 'Sloop',
    lastSeen: 1_000_000,
  });
});

test('the note on a swapped gateway is no part of its portal id', async () => {
  const identifier = 'ab12 - USEDASREPLACEMENT AT 1700000000';

  expect((await installationFrom({ identifier })).portalId).toBe('ab12');
});

test.each(['ab/#', '+', '', null])(
  '%p is not taken into a topic',
  async identifier => {
    expect((await installationFrom({ identifier })).portalId).toBeNull();
  },
);

test.each([
  'broker.example.com',
  'wss://broker.example.com',
  'wss://broker.example.com/mqtt',
])('the broker can be named as %s', async host => {
  const { brokerUrl } = await installationFrom({ mqtt_webhost: host });

  expect(brokerUrl).toBe('wss://broker.example.com/mqtt');
});

test('an unnamed broker is worked out from the portal id', async () => {
  const { brokerUrl } = await installationFrom({ identifier: 'AB12' });

  expect(brokerUrl).toBe('wss://webmqtt38.victronenergy.com/mqtt');
});

test('nonsense beside an installation does not hide it', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue()), async nonsense => {
      const get = answering({ records: [...nonsense, { idSite: 5 }] });

      const installations = await fetchInstallations(get, 7);

      expect(installations.map(({ siteId }) => siteId)).toEqual([5]);
    }),
  );
});
