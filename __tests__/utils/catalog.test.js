import fc from 'fast-check';
import { EMPTY_CATALOG, isAbsent, mergeScan } from '../../src/utils/catalog';

const SOURCES = ['broker', 'diagnostics', 'summary'];
const IDS = ['tank/1/Level', 'tank/2/Level', 'battery/1/Soc'];

const anyScan = fc.record({
  found: fc.array(
    fc.record({
      id: fc.constantFrom(...IDS),
      source: fc.constantFrom(...SOURCES),
    }),
    { maxLength: 4 },
  ),
  completed: fc.subarray(SOURCES),
  facts: fc.constant([]),
  at: fc.nat(),
});

test('a reading goes absent only when each of its sources has finished without it', () => {
  fc.assert(
    fc.property(
      anyScan,
      anyScan,
      fc.constantFrom(...IDS),
      (first, second, id) => {
        const unchecked = first.found.filter(
          ({ source }) => !second.completed.includes(source),
        );
        const listedIds = [...unchecked, ...second.found].map(each => each.id);

        const catalog = mergeScan(
          mergeScan(EMPTY_CATALOG, first, []),
          second,
          [],
        );

        expect(isAbsent(catalog, id)).toBe(!listedIds.includes(id));
      },
    ),
  );
});

test('no rescan forgets the device of a reading in use', () => {
  fc.assert(
    fc.property(anyScan, anyScan, (first, second) => {
      const before = mergeScan(EMPTY_CATALOG, first, []);

      const { devices } = mergeScan(before, second, IDS);

      expect(Object.keys(devices)).toEqual(
        expect.arrayContaining(Object.keys(before.devices)),
      );
    }),
  );
});
