import fc from 'fast-check';
import { layOutBlocks, tileTop } from '../../src/utils/tileBlocks';
import { aDashboard } from '../../test/dashboards';

const SIZES = { columns: 2, headingHeight: 10, rowHeight: 100 };
const DASHBOARD = aDashboard({
  Power: ['A', 'B', 'C'],
  Empty: [],
  Tanks: ['D', 'E', 'F'],
});

test('each block starts where the one before it ends', () => {
  const blocks = layOutBlocks(DASHBOARD, SIZES);

  expect(blocks.map(({ top }) => top)).toEqual([0, 210, 220]);
});

test('a long section is cut into blocks of 40', () => {
  const dashboard = aDashboard({
    All: Array.from({ length: 90 }, (_, index) => `Panel ${index}`),
  });

  const blocks = layOutBlocks(dashboard, SIZES);

  expect(blocks.map(({ start }) => start)).toEqual([0, 40, 80]);
});

test('a tile is found in its row', () => {
  expect(tileTop(layOutBlocks(DASHBOARD, SIZES), 'F', SIZES)).toBe(330);
});

test('the blocks of a section of any length hold each panel once', () => {
  fc.assert(
    fc.property(fc.nat(130), length => {
      const dashboard = aDashboard({
        All: Array.from({ length }, (_, index) => `Panel ${index}`),
      });

      const blocks = layOutBlocks(dashboard, SIZES);

      expect(blocks.flatMap(({ panels }) => panels)).toEqual(dashboard.panels);
    }),
  );
});
