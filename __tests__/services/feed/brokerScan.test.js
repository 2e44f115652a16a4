import { SECOND } from '../../../src/config/constants';
import { startLiveFeed } from '../../../src/services/feed/liveFeed';

const CHARGE = 'battery/1/Soc';
const LEVEL = 'tank/2/Level';
const END = 'full_publish_completed';
const DEVICE_IDS = ['battery/1', 'tank/2'];

const ignore = () => {};

/** An open feed whose gateway says only what `send` is given. */
function openFeed() {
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

test('the tail of an earlier full publish does not pass for the whole', async () => {
  const { feed, send } = openFeed();
  const scan = feed.scan(DEVICE_IDS);

  send(LEVEL, END);
  await jest.advanceTimersByTimeAsync(SECOND);
  send(CHARGE, LEVEL, END);
  await jest.advanceTimersByTimeAsync(SECOND);

  expect((await scan).values.has(CHARGE)).toBe(true);
});

test('a first scan outlasts the full publish that connecting asked for', async () => {
  const { feed, send } = openFeed();
  const scan = feed.scan([]);

  send(LEVEL, END);
  await jest.advanceTimersByTimeAsync(SECOND);
  send(CHARGE, LEVEL, END);
  await jest.advanceTimersByTimeAsync(SECOND);

  expect((await scan).values.has(CHARGE)).toBe(true);
});
