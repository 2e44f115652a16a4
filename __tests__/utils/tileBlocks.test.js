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

test('a long section is cut into blocks that hold all its panels', () => {
  const dashboard = aDashboard({
    All: Array.from({ length: 90 }, (_, index) => `Panel ${index}`),
  });

  const blocks = layOutBlocks(dashboard, SIZES);

  expect(blocks.map(({ start }) => start)).toEqual([0, 40, 80]);
  expect(blocks.flatMap(({ panels }) => panels)).toEqual(dashboard.panels);
});

test('a tile is found in its row', () => {
  expect(tileTop(layOutBlocks(DASHBOARD, SIZES), 'F', SIZES)).toBe(330);
});
