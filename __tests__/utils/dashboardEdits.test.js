import {
  deleteSection,
  heirOf,
  movePanel,
  placePanel,
  placeSection,
  savePanel,
  saveSection,
} from '../../src/utils/dashboardEdits';
import { aDashboard, outlineOf } from '../../test/dashboards';
import { aPanel } from '../../test/panels';

const DASHBOARD = aDashboard({ Power: ['A', 'B', 'C'], Tanks: ['D'] });
const KEEP = { withPanels: false };

test('a panel takes its new place within its section', () => {
  const edited = placePanel(DASHBOARD, 'A', 1);

  expect(outlineOf(edited)).toEqual(['Power: B, A, C', 'Tanks: D']);
});

test('a panel goes last in the section that it moves to', () => {
  const edited = movePanel(DASHBOARD, 'A', 'Tanks');

  expect(outlineOf(edited)).toEqual(['Power: B, C', 'Tanks: D, A']);
});

test('a panel without a section is saved to General', () => {
  const edited = savePanel(DASHBOARD, aPanel({ label: 'E' }));

  expect(outlineOf(edited).at(-1)).toBe('General: E');
});

test('a section moves with its panels', () => {
  const edited = placeSection(DASHBOARD, 'Tanks', 0);

  expect(outlineOf(edited)).toEqual(['Tanks: D', 'Power: A, B, C']);
});

test('a renamed section keeps its panels and its place', () => {
  const edited = saveSection(DASHBOARD, { id: 'Power', name: 'Battery' });

  expect(outlineOf(edited)).toEqual(['Battery: A, B, C', 'Tanks: D']);
});

test('a deleted section’s panels follow those of General, in whatever case', () => {
  const dashboard = aDashboard({ Tanks: ['A'], GENERAL: ['B'] });

  const edited = deleteSection(dashboard, 'Tanks', KEEP);

  expect(outlineOf(edited)).toEqual(['GENERAL: B, A']);
});

test('General leaves its panels to the first other section', () => {
  const dashboard = aDashboard({ General: ['A'], Power: ['B'], Tanks: [] });

  const edited = deleteSection(dashboard, 'General', KEEP);

  expect(outlineOf(edited)).toEqual(['Power: B, A', 'Tanks:']);
});

test('General has no heir when it is the only section', () => {
  expect(heirOf(aDashboard({ General: ['A'] }), 'General')).toBeUndefined();
});
