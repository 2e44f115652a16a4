import { PortalError } from '../../src/api/PortalError';
import { pollPortal } from '../../src/services/poll';
import { answering } from '../../test/replies';

const installation = { userId: 7, siteId: 5 };

const overview = lastConnection => ({
  records: {
    devices: [{ name: 'Gateway', lastConnection, loggingInterval: 60 }],
  },
});

const charge = (rawValue, timestamp) => ({
  num_records: 1,
  records: [
    {
      dbusServiceType: 'battery',
      instance: 1,
      dbusPath: '/Soc',
      rawValue,
      timestamp,
    },
  ],
});

const firstPoll = () =>
  pollPortal(answering(overview(100), charge(80, 100)), installation);

test('a new upload brings new values', async () => {
  const get = answering(overview(160), charge(79, 160));

  const poll = await pollPortal(get, installation, await firstPoll());

  expect(poll).toMatchObject({ uploadedAt: 160_000, records: [{ value: 79 }] });
});

test.each([
  ['is refused', new PortalError('refused')],
  ['has no time', overview(undefined)],
  ['has no devices', { records: {} }],
])(
  'when the overview %s, the values tell when they were uploaded',
  async (_, reply) => {
    const get = answering(reply, charge(79, 160));

    const poll = await pollPortal(get, installation, await firstPoll());

    expect(poll).toMatchObject({
      uploadedAt: 160_000,
      records: [{ value: 79 }],
    });
  },
);

test('kept values keep their true age when the phone’s clock is set back', async () => {
  const get = async () => ({ body: overview(100), clockLag: 30_000 });

  const poll = await pollPortal(get, installation, await firstPoll());

  expect(poll.records[0].at).toBe(70_000);
});
