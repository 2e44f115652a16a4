import fc from 'fast-check';
import { groupBy } from '../../src/utils/groupBy';

test('each group holds just the items of its key, in their order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20)), items => {
      const groups = groupBy(items, item => item % 3);

      for (const key of [0, 1, 2]) {
        expect(groups.get(key) ?? []).toEqual(
          items.filter(item => item % 3 === key),
        );
      }
    }),
  );
});
