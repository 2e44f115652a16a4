import fc from 'fast-check';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/config/palette';
import { LOOKS, isGreyed, lookOf } from '../../src/utils/panelWords';
import { contrast } from '../../test/contrast';

test('a reading is grey exactly when it is not current, whatever its level', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('current', 'outOfDate', 'unavailable', 'waiting'),
      fc.constantFrom('normal', 'warning', 'critical', null),
      (presence, level) => {
        expect(isGreyed(lookOf({ presence, level }))).toBe(
          presence !== 'current',
        );
      },
    ),
  );
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in the %s theme', (_, palette) => {
  test.each(Object.values(LOOKS))(
    '$word reaches 4.5:1 on its card',
    ({ ink, ground }) => {
      expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
