import fc from 'fast-check';
import { exceedsGaugeLimit } from '../../src/utils/gaugeLimit';
import {
  saveFields,
  saveFieldsForFree,
  suggestSectionId,
} from '../../src/utils/panelPlacement';
import { aPanel } from '../../test/panels';

const aGauge = id => aPanel({ id, kind: 'gaugeArc', sectionId: 'power' });

const DASHBOARD = {
  columns: 2,
  sections: [
    { id: 'power', name: 'Power', collapsed: true },
    { id: 'general', name: 'General', collapsed: true },
  ],
  panels: [aGauge('first')],
};

test.each([
  ['battery/256', 'power'],
  ['tank/20', 'general'],
])('a new panel of %s starts in %s', (deviceId, sectionId) => {
  expect(suggestSectionId(DASHBOARD, deviceId)).toBe(sectionId);
});

test('a new panel opens its own section only', () => {
  const { sections } = saveFields(DASHBOARD, aGauge('second'));

  expect(sections.map(({ collapsed }) => collapsed)).toEqual([false, true]);
});

test('only the gauges that have no room become free value panels', () => {
  const edits = [aGauge('second'), aGauge('third')];

  const { panels } = edits.reduce(saveFieldsForFree, DASHBOARD);

  expect(panels.map(({ kind }) => kind)).toEqual([
    'gaugeArc',
    'gaugeArc',
    'value',
  ]);
});

test('saving for free never passes the gauge limit', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('first', 'second', 'third', 'fourth')),
      ids => {
        const { panels } = ids.map(aGauge).reduce(saveFieldsForFree, DASHBOARD);

        expect(exceedsGaugeLimit([], panels, false)).toBe(false);
      },
    ),
  );
});
