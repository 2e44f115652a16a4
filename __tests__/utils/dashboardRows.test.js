import fc from 'fast-check';
import { dashboardRows } from '../../src/utils/dashboardRows';
import { aPanel } from '../../test/panels';

function dashboardOf(sectionIds, { columns = 2, collapsed = false } = {}) {
  return {
    columns,
    sections: ['a', 'b'].map(id => ({ id, name: id, collapsed })),
    panels: sectionIds.map((sectionId, n) =>
      aPanel({ id: `p${n}`, sectionId }),
    ),
  };
}

const typesOf = dashboard => dashboardRows(dashboard).map(({ type }) => type);

test('panels pair up under their section’s heading', () => {
  expect(typesOf(dashboardOf(['a', 'b', 'a', 'a']))).toEqual([
    'heading',
    'value,value',
    'value',
    'heading',
    'value',
  ]);
});

test('a folded section is only its heading', () => {
  expect(typesOf(dashboardOf(['a', 'b'], { collapsed: true }))).toEqual([
    'heading',
    'heading',
  ]);
});

test('a section without panels gets a hint', () => {
  expect(typesOf(dashboardOf(['b']))).toEqual([
    'heading',
    'hint',
    'heading',
    'value',
  ]);
});

test('a dashboard without panels has no rows, whatever its sections', () => {
  expect(dashboardRows(dashboardOf([]))).toEqual([]);
});

test('every panel is listed once, in the order of its section', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'b')),
      fc.constantFrom(1, 2),
      (sectionIds, columns) => {
        const dashboard = dashboardOf(sectionIds, { columns });

        const listed = dashboardRows(dashboard)
          .filter(({ type }) => type !== 'heading')
          .flatMap(({ panels = [] }) => panels);

        expect(listed).toEqual(
          ['a', 'b'].flatMap(id =>
            dashboard.panels.filter(({ sectionId }) => sectionId === id),
          ),
        );
      },
    ),
  );
});
