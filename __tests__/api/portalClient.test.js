import { AxiosError } from 'axios';
import { LOGINS } from '../../dev/logins';
import { createSimulatedPortal } from '../../dev/portal';
import { createPortalClient } from '../../src/api/portalClient';
import { DAY, MINUTE, SECOND } from '../../src/config/constants';

const { token, email } = LOGINS.one;
let portal;

beforeEach(() => {
  jest.useFakeTimers();
  portal = createSimulatedPortal({ moving: false });
});

function askForUser(options) {
  return createPortalClient({ adapter: portal.adapter })
    .get('/users/me', { token, ...options })
    .catch(error => error);
}

async function outcomeOfAsking(options) {
  const outcome = askForUser(options);
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  return outcome;
}

test('a request carries the token that the portal asks for', async () => {
  const { body } = await outcomeOfAsking();

  expect(body.user.email).toBe(email);
});

test.each([
  [401, 'rejected'],
  [403, 'refused'],
  [404, 'refused'],
])('a %d is "%s", with no retry', async (status, kind) => {
  portal.answerNext('users/me', { status });

  const error = await outcomeOfAsking();

  expect(error.kind).toBe(kind);
  expect(portal.requests).toHaveLength(1);
});

test('a server error is retried twice, then given up', async () => {
  portal.answerNext('users/me', { status: 503, body: '<html>' }, Infinity);

  const error = await outcomeOfAsking();

  expect(error.kind).toBe('failed');
  expect(portal.requests).toHaveLength(3);
});

test('the second retry waits longer than the first', async () => {
  portal.answerNext('users/me', { status: 500 }, Infinity);
  askForUser();

  await jest.advanceTimersByTimeAsync(2.9 * SECOND);

  expect(portal.requests).toHaveLength(2);
});

test('a request with no answer is tried three times, for 10 s each', async () => {
  portal.timeOut();
  const settled = jest.fn();
  askForUser().then(settled);

  await jest.advanceTimersByTimeAsync(32 * SECOND);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2 * SECOND);

  expect(settled).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'timeout' }),
  );
});

test.each([
  ['its Retry-After', { 'retry-after': '40' }, 40],
  ['10 s when it names no time', {}, 10],
])('a 429 is waited out for %s', async (_, headers, seconds) => {
  portal.answerNext('users/me', { status: 429, headers });
  const outcome = askForUser();

  await jest.advanceTimersByTimeAsync((seconds - 1) * SECOND);
  expect(portal.requests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(2 * SECOND);

  expect((await outcome).body.success).toBe(true);
});

describe('after a 429', () => {
  /** Gives the `ask` of a client whose first request met a 429 and was cancelled. */
  async function toldToWait(seconds) {
    const client = createPortalClient({ adapter: portal.adapter });
    const ask = signal =>
      client.get('/users/me', { token, signal }).catch(error => error);
    const headers = { 'retry-after': String(seconds) };
    portal.answerNext('users/me', { status: 429, headers });
    const canceller = new AbortController();
    ask(canceller.signal);
    await jest.advanceTimersByTimeAsync(100);
    canceller.abort();
    portal.clearRecords();
    return ask;
  }

  test('a later request waits too', async () => {
    const ask = await toldToWait(40);

    const outcome = ask();
    await jest.advanceTimersByTimeAsync(39 * SECOND);
    expect(portal.requests).toEqual([]);
    await jest.advanceTimersByTimeAsync(2 * SECOND);

    expect((await outcome).body.success).toBe(true);
  });

  test('with over a minute to wait, a request is "busy" and is not sent', async () => {
    const ask = await toldToWait(3600);

    const error = await ask();

    expect(error.kind).toBe('busy');
    expect(portal.requests).toEqual([]);
  });

  test('a clock that is set back does not lengthen the wait', async () => {
    const ask = await toldToWait(40);

    jest.setSystemTime(Date.now() - DAY);

    expect((await ask()).body.success).toBe(true);
  });
});

test('Android’s timeout, which comes as a network error, is not "Offline"', async () => {
  portal.adapter = async config => {
    const request = { responseText: 'timeout' };
    throw new AxiosError('Network Error', 'ERR_NETWORK', config, request);
  };

  const error = await outcomeOfAsking();

  expect(error.kind).toBe('timeout');
});

test('a request neither sends nor keeps cookies', async () => {
  const adapter = jest.spyOn(portal, 'adapter');

  await outcomeOfAsking();

  expect(adapter.mock.lastCall[0].withCredentials).toBe(false);
});

test('a missing network is "Offline"', async () => {
  portal.goOffline();

  const error = await outcomeOfAsking();

  expect(error.message).toBe('Offline – check connection');
});

test('a page of HTML is unreadable', async () => {
  portal.answerNext('users/me', { status: 200, body: '<html>Marina Wi-Fi' });

  const error = await outcomeOfAsking();

  expect(error.kind).toBe('unreadable');
});

test('an error holds nothing of the request, so no token', async () => {
  portal.rejectTokens();

  const error = await outcomeOfAsking();

  expect(Object.getOwnPropertyNames(error).sort()).toEqual([
    'kind',
    'message',
    'name',
    'stack',
  ]);
});

test('a cancelled request is not retried', async () => {
  portal.answerNext('users/me', { status: 500 }, Infinity);
  const canceller = new AbortController();
  askForUser({ signal: canceller.signal });
  await jest.advanceTimersByTimeAsync(100);

  canceller.abort();
  await jest.advanceTimersByTimeAsync(MINUTE);

  expect(portal.requests).toHaveLength(1);
});

test('a reply that is slow to arrive is not taken for a wrong clock', async () => {
  portal.answerNext('users/me', { delayMs: 9 * SECOND });

  const { clockLag } = await outcomeOfAsking();

  expect(clockLag).toBe(0);
});
