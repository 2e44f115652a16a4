import { screen } from '@testing-library/react-native';
import { VAN } from '../../../dev/portal';
import { SECOND } from '../../../src/config/constants';
import { openApp } from '../../../test/openApp';
import { aPanel } from '../../../test/panels';
import { happen, pass } from '../../../test/phone';

const charge = aPanel({ kind: 'gaugeArc', warnLow: 30 });
const water = aPanel({
  kind: 'gaugeBar',
  readingId: 'tank/20/Level',
  label: 'Water',
});

/** The label or text of each native view that `act` makes React render. */
async function renderedBy(act) {
  const views = () =>
    screen.root.findAll(({ type }) => typeof type === 'string');
  const before = new Set(views().map(({ props }) => props));
  await act();
  return views()
    .filter(({ props }) => !before.has(props))
    .map(
      ({ props, children }) => props.accessibilityLabel ?? children.join(''),
    );
}

test('a changed value renders its own number and spoken label, and nothing else', async () => {
  const { portal } = await openApp({ panels: [charge, water] });

  const rendered = await renderedBy(() =>
    happen(() => portal.setValue(VAN.siteId, charge.readingId, 60)),
  );

  expect(rendered).toEqual(['House charge, 60 %', '60']);
});

test('a change that rounds to the same number renders nothing', async () => {
  const { portal } = await openApp({ panels: [charge, water] });

  const rendered = await renderedBy(() =>
    happen(() => portal.setValue(VAN.siteId, charge.readingId, 82.2)),
  );

  expect(rendered).toEqual([]);
});

test('heartbeats render nothing', async () => {
  const phone = await openApp({ panels: [charge, water] });
  const { heardAt } = phone.state().live;

  const rendered = await renderedBy(() => pass(10 * SECOND));

  expect(phone.state().live.heardAt).toBeGreaterThan(heardAt);
  expect(rendered).toEqual([]);
});

test('of 240 panels, only those near the screen are mounted', async () => {
  const panels = Array.from({ length: 240 }, (_, n) => aPanel({ id: `p${n}` }));

  await openApp({ panels });

  expect(screen.getAllByTestId('panel').length).toBeLessThan(40);
});
