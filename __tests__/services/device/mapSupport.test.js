import { canShowMap } from '../../../src/services/device/mapSupport';

test('iOS shows its map without a key', () => {
  expect(canShowMap()).toBe(true);
});
