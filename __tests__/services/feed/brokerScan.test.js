import { SECOND } from '../../../src/config/constants';
import { startLiveFeed } from '../../../src/services/feed/liveFeed';

const CHARGE = 'battery/1/Soc';
const LEVEL = 'tank/2/Level';
const END = 'full_publish_completed';
const DEVICE_IDS = ['battery/1', 'tank/2'];

const ignore = () => {};

function connectingFeed() {
  jest.useFakeTimers();
  const connect = jest.fn(() => ({
    subscribe: ignore,
    unsubscribe: ignore,
    read: ignore,
  }));
  const feed = startLiveFeed(
    { broker: { connect }, login: { installation: { portalId: 'ab12' } } },
    { onBatch: ignore },
  );
  const [, socket] = connect.mock.lastCall;
  return { feed, socket };
}

/** An open feed whose gateway says only what `send` is given. */
function openFeed() {
  const { feed, socket } = connectingFeed();
  socket.onOpen();
  const send = (...ids) =>
    ids.forEach(id => socket.onMessage({ id, value: 1 }));
  return { feed, send };
}

test('a link that stalls halfway does not pass for old firmware that has finished', async () => {
  const { feed, send } = openFeed();
  send('heartbeat');
  const scan = feed.scan(DEVICE_IDS);

  send(CHARGE);
  await jest.advanceTimersByTimeAsync(5 * SECOND);

  expect((await scan).isComplete).toBe(false);
});

test.each([
  ['a rescan', DEVICE_IDS],
  ['a first scan', []],
])(
  '%s does not take the tail of an earlier full publish for the whole',
  async (_, deviceIds) => {
    const { feed, send } = openFeed();

    const scan = feed.scan(deviceIds);

    send(LEVEL, END);
    await jest.advanceTimersByTimeAsync(SECOND);
    send(CHARGE, LEVEL, END);
    await jest.advanceTimersByTimeAsync(SECOND);

    expect((await scan).values.has(CHARGE)).toBe(true);
  },
);

test('a scan that waits for the socket ends when another takes its place', async () => {
  const { feed } = connectingFeed();
  const onEnd = jest.fn();
  feed.scan(DEVICE_IDS).then(onEnd);

  feed.scan(DEVICE_IDS);
  await jest.advanceTimersByTimeAsync(0);

  expect(onEnd).toHaveBeenCalledWith(null);
});
