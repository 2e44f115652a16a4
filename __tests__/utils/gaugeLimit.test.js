import fc from 'fast-check';
import { PANEL_KINDS } from '../../src/config/panelKinds';
import { exceedsGaugeLimit, fitGaugeLimit } from '../../src/utils/gaugeLimit';

const panel = (kind, deviceId = 'battery/1') => ({ kind, deviceId });
const two = [panel('gaugeArc'), panel('gaugeRing')];
const three = [...two, panel('gaugeBar')];

test('a third gauge for a device is over the free limit', () => {
  expect(exceedsGaugeLimit(two, three, false)).toBe(true);
});

test('the upgrade allows a third gauge', () => {
  expect(exceedsGaugeLimit(two, three, true)).toBe(false);
});

test.each([panel('value'), panel('chart'), panel('gaugeArc', 'battery/2')])(
  '%j is free beside two gauges',
  added => {
    expect(exceedsGaugeLimit(two, [...two, added], false)).toBe(false);
  },
);

test('after a refund, gauges over the limit can still change design', () => {
  expect(exceedsGaugeLimit(three, [...two, panel('gaugeArc')], false)).toBe(
    false,
  );
});

test('after a refund, no gauge can be added', () => {
  expect(exceedsGaugeLimit(three, [...three, panel('gaugeArc')], false)).toBe(
    true,
  );
});

test('relinking a gauge to a full device is over the limit', () => {
  expect(
    exceedsGaugeLimit([...two, panel('gaugeBar', 'tank/1')], three, false),
  ).toBe(true);
});

test('fitting turns only the extra gauges into value panels', () => {
  expect(fitGaugeLimit([panel('chart'), ...three], false)).toEqual([
    panel('chart'),
    ...two,
    panel('value'),
  ]);
});

test('fitting changes nothing with the upgrade', () => {
  expect(fitGaugeLimit(three, true)).toEqual(three);
});

test('fitted panels are all there, and within the limit', () => {
  const anyPanel = fc.record({
    kind: fc.constantFrom(...PANEL_KINDS.map(({ kind }) => kind)),
    deviceId: fc.constantFrom('battery/1', 'tank/1'),
  });

  fc.assert(
    fc.property(fc.array(anyPanel), panels => {
      const fitted = fitGaugeLimit(panels, false);

      expect(fitted).toHaveLength(panels.length);
      expect(exceedsGaugeLimit([], fitted, false)).toBe(false);
    }),
  );
});
