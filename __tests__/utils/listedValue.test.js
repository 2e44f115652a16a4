import fc from 'fast-check';
import { listedValue } from '../../src/utils/listedValue';

const info = { id: 'tank/20/Level' };
const SCAN = { values: { [info.id]: 60 }, measuredAt: { [info.id]: 200 } };

const reading = (presence, value = null, measuredAt = null) => ({
  info,
  presence,
  value,
  measuredAt,
});

test('a confirmed value wins over the scan’s', () => {
  expect(listedValue(reading('current', 55), SCAN)).toMatchObject({
    value: 55,
    isCurrent: true,
  });
});

test('a value known only from the scan is not current', () => {
  expect(listedValue(reading('waiting'), SCAN)).toEqual({
    value: 60,
    isCurrent: false,
    measuredAt: 200,
  });
});

test.each([
  [100, 60],
  [300, 55],
])('of two old values the newer shows: one from %i gives %i', (at, value) => {
  expect(listedValue(reading('outOfDate', 55, at), SCAN)).toMatchObject({
    value,
    isCurrent: false,
  });
});

test('a device that has gone since the scan has no value', () => {
  expect(listedValue(reading('unavailable'), SCAN).value).toBeNull();
});

test('no scan makes a value current', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('outOfDate', 'waiting', 'unavailable'),
      fc.option(fc.nat(400)),
      (presence, at) => {
        expect(listedValue(reading(presence, 55, at), SCAN).isCurrent).toBe(
          false,
        );
      },
    ),
  );
});
