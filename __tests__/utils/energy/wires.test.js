import fc from 'fast-check';
import {
  arrowhead,
  fanLayout,
  fitsSideBySide,
  PART_GAP,
  RAIL_LEAD,
  railLayout,
} from '../../../src/utils/energy/wires';

test.each([
  [3, 1, true],
  [4, 1, false],
  [2, 2, false],
])(
  '%i parts at text scale %i fit a 320 pt phone’s row: %s',
  (count, scale, fits) => {
    expect(fitsSideBySide(count, 288, scale)).toBe(fits);
  },
);

test('in a fan every arrow points down, from source to battery to load', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 6 }),
      fc.boolean(),
      (count, isLoad) => {
        const { wires, height } = fanLayout({ count, width: 700, isLoad });

        for (const [[, cornerY], [, tipY]] of wires.map(arrowhead)) {
          expect(tipY).toBe(height);
          expect(cornerY).toBeLessThan(tipY);
        }
      },
    ),
  );
});

test('beside a column of loads, each wire ends at the middle of its own row', () => {
  const { wires } = railLayout({ heights: [60, 100], isLoad: true });

  expect(wires.map(wire => wire.at(-1)[1])).toEqual([
    RAIL_LEAD + 30,
    RAIL_LEAD + 60 + PART_GAP + 50,
  ]);
});
