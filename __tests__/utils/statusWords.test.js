import { DAY, MINUTE } from '../../src/config/constants';
import { explainStatus, lastUpdateText } from '../../src/utils/statusWords';

const NOW = Date.UTC(2027, 5, 15);

test.each([
  ['live', 'Updated just now', null],
  ['polling', 'Updated 4 min ago', NOW - 4 * MINUTE],
  ['stale', 'Last heard 3 days ago', NOW - 3 * DAY],
  ['connecting', 'Last heard 4 min ago', NOW - 4 * MINUTE],
  ['offline', 'Last heard <1 min ago', NOW],
  ['offline', 'No data yet', null],
])('the last update while %s can read "%s"', (status, text, measuredAt) => {
  expect(lastUpdateText(status, measuredAt, NOW)).toBe(text);
});

test.each([
  [{ status: 'live' }, 'as it happens'],
  [{ status: 'live', dataSaver: true }, 'every 20 seconds'],
  [{ status: 'polling', pollSeconds: 60 }, 'every 60 seconds'],
  [{ status: 'stale' }, 'stopped reporting'],
  [{ status: 'stale', pollProblem: 'The portal is busy' }, 'portal is busy.'],
  [{ status: 'stale', tokenProblem: 'rejected' }, 'access token was rejected'],
  [{ status: 'stale', tokenProblem: 'unreadable' }, 'could not read'],
  [{ status: 'offline', isOnline: false }, 'phone has no network'],
  [{ status: 'offline', isOnline: true }, 'portal cannot be reached'],
  [{ status: 'connecting' }, 'stay grey'],
])('%j is explained with "%s"', (facts, words) => {
  expect(explainStatus(facts)).toContain(words);
});
