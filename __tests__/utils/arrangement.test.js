import fc from 'fast-check';
import { idsWithMoved, stepsFrom } from '../../src/utils/arrangement';

test('every step that is offered moves the item to its place', () => {
  fc.assert(
    fc.property(fc.nat(5), fc.nat(5), (before, after) => {
      const items = Array.from({ length: before + 1 + after }, (_, id) => ({
        id,
      }));

      for (const { to } of stepsFrom(before, items.length)) {
        expect(to).not.toBe(before);
        expect(idsWithMoved(items, before, to).indexOf(before)).toBe(to);
      }
    }),
  );
});
