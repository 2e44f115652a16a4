import fc from 'fast-check';
import { addSuggestions } from '../../src/utils/addSuggestions';
import {
  EMPTY_DASHBOARD,
  addSection,
  savePanel,
} from '../../src/utils/dashboardEdits';
import { exceedsGaugeLimit } from '../../src/utils/gaugeLimit';
import { aPanel } from '../../test/panels';

const battery = panels => [{ name: 'Battery', panels }];
const gauges = (name, count) =>
  Array.from({ length: count }, (_, n) =>
    aPanel({ kind: 'gaugeArc', readingId: `battery/256/${name}${n}` }),
  );

test('a suggested section is made, and holds its panels', () => {
  const { sections, panels } = addSuggestions(
    EMPTY_DASHBOARD,
    battery([aPanel()]),
    false,
  );

  expect(sections).toEqual([
    { id: panels[0].sectionId, name: 'Battery', collapsed: false },
  ]);
});

test('a section of the same name is used again, whatever its case', () => {
  const dashboard = addSection(EMPTY_DASHBOARD, { id: 'own', name: 'battery' });

  const { sections, panels } = addSuggestions(
    dashboard,
    battery([aPanel()]),
    false,
  );

  expect(sections).toEqual(dashboard.sections);
  expect(panels[0].sectionId).toBe('own');
});

test('a reading that has a panel gets no second one', () => {
  const dashboard = savePanel(EMPTY_DASHBOARD, aPanel());

  expect(addSuggestions(dashboard, battery([aPanel()]), false)).toEqual(
    dashboard,
  );
});

test('suggestions never pass the gauge limit, nor change the owner’s panels', () => {
  fc.assert(
    fc.property(fc.nat(4), fc.nat(4), (owned, suggested) => {
      const before = gauges('Own', owned).reduce(savePanel, EMPTY_DASHBOARD);

      const { panels } = addSuggestions(
        before,
        battery(gauges('New', suggested)),
        false,
      );

      expect(exceedsGaugeLimit(before.panels, panels, false)).toBe(false);
      expect(panels.slice(0, owned)).toEqual(before.panels);
      expect(panels).toHaveLength(owned + suggested);
    }),
  );
});
