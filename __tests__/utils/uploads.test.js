import fc from 'fast-check';
import { HOUR, MINUTE } from '../../src/config/constants';
import { isRecentUpload, withDeviceTimes } from '../../src/utils/uploads';

test.each([
  ['three logging intervals', MINUTE, 3 * MINUTE],
  ['45 minutes when the interval is unknown', null, 45 * MINUTE],
  ['an hour at most', 2 * HOUR, HOUR],
])('an upload is recent for %s', (_, interval, limit) => {
  expect(isRecentUpload(0, interval, limit)).toBe(true);
  expect(isRecentUpload(0, interval, limit + 1)).toBe(false);
});

test('a record is as fresh as the newest of its own device', () => {
  const records = withDeviceTimes([
    { id: 'tank/1/Capacity', at: 1 },
    { id: 'tank/1/Level', at: 50 },
    { id: 'tank/2/Level', at: 7 },
  ]);

  expect(records.map(({ deviceAt }) => deviceAt)).toEqual([50, 50, 7]);
});

test('a device whose records have no time has no time', () => {
  const [record] = withDeviceTimes([{ id: 'gps/0/Altitude', at: null }]);

  expect(record.deviceAt).toBeNull();
});

test('whatever the logging interval, an upload of over an hour ago is not recent', () => {
  fc.assert(
    fc.property(
      fc.option(fc.nat(24 * HOUR)),
      fc.nat(HOUR),
      (interval, more) => {
        expect(isRecentUpload(0, interval, HOUR + 1 + more)).toBe(false);
      },
    ),
  );
});
