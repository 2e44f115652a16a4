import fc from 'fast-check';
import { connectionStatus } from '../../src/utils/connectionStatus';

const anyLink = fc.record({
  isOnline: fc.boolean(),
  tokenProblem: fc.constantFrom(null, 'rejected', 'unreadable'),
  feed: fc.constantFrom('connecting', 'live', 'silent', 'down'),
  poll: fc.constantFrom('idle', 'recent', 'old', 'failed', 'unreachable'),
});

test.each([
  ['connecting', 'idle', 'connecting'],
  ['down', 'idle', 'connecting'],
  ['live', 'idle', 'live'],
  ['live', 'failed', 'live'],
  ['down', 'recent', 'polling'],
  ['silent', 'recent', 'polling'],
  ['silent', 'old', 'stale'],
  ['down', 'failed', 'stale'],
  ['silent', 'unreachable', 'stale'],
  ['down', 'unreachable', 'offline'],
])('a %s feed and a %s poll is %s', (feed, poll, status) => {
  expect(connectionStatus({ isOnline: true, feed, poll })).toBe(status);
});

test('with no network it is always Offline', () => {
  fc.assert(
    fc.property(anyLink, link => {
      expect(connectionStatus({ ...link, isOnline: false })).toBe('offline');
    }),
  );
});

test.each(['rejected', 'unreadable'])(
  'with the token %s it never claims to be getting data',
  tokenProblem => {
    fc.assert(
      fc.property(anyLink, link => {
        expect(['stale', 'offline']).toContain(
          connectionStatus({ ...link, tokenProblem }),
        );
      }),
    );
  },
);
