import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { PANEL_KINDS } from '../../../src/config/panelKinds';
import { MINUTE } from '../../../src/config/constants';
import { STORED_SLICES } from '../../../src/store/persistence/layout';
import { createPanelSelector } from '../../../src/store/selectors/panels';
import { selectPanels } from '../../../src/store/slices/dashboards';
import { panelSchema } from '../../../src/utils/panelSchema';
import { loggedStates, notified } from '../../../test/alerts';
import { pass, startPhone } from '../../../test/phone';
import RECORDS from '../../../test/storedData/format1.json';

/** The app, started on what an owner's phone held in format 1. */
function startOnSample({ isOnline }) {
  return startPhone({
    login: null,
    async prepare({ portal, services }) {
      // The sample was stored in the first two minutes of the fake clock.
      await pass(2 * MINUTE);
      for (const [key, record] of Object.entries(RECORDS)) {
        await services.storage.setItem(key, JSON.stringify(record));
      }
      await services.keystore.set('portalToken', LOGINS.several.token);
      await services.permissions.request('notifications');
      services.billing.setReachable(false);
      services.network.set(isOnline);
      portal.setValue(VAN.siteId, 'battery/256/Soc', 28);
    },
  });
}

const spokenPanels = phone =>
  selectPanels(phone.state()).map(
    panel => createPanelSelector(panel)(phone.state()).spoken,
  );

test('the sample has a record of every stored slice', () => {
  const sampled = Object.keys(RECORDS).map(key => key.split('/')[1]);

  expect(new Set(sampled)).toEqual(
    new Set(STORED_SLICES.map(({ slice }) => slice.name)),
  );
});

test.each(Object.entries(RECORDS))('%s opens whole', async (key, { data }) => {
  const [, ...place] = key.split('/');

  const phone = await startOnSample({ isOnline: false });

  expect(phone.state()).toHaveProperty(place, data);
});

test.each(PANEL_KINDS)(
  'its $name panel is still a valid panel',
  async ({ kind }) => {
    const phone = await startOnSample({ isOnline: false });

    const panel = selectPanels(phone.state()).find(each => each.kind === kind);

    expect(panelSchema.required().isValidSync(panel, { strict: true })).toBe(
      true,
    );
  },
);

test.each([
  [
    VAN.name,
    VAN,
    [
      'House charge, 28 %, warning',
      'House voltage, 13.34 V',
      'Solar power, 240 W',
      'Fresh water, 68 %',
      'Fridge, 39.6 °F',
    ],
  ],
  [BOAT.name, BOAT, ['Bilge pump, Off']],
])('the panels of %s find their readings', async (_, site, spoken) => {
  const phone = await startOnSample({ isOnline: true });

  await phone.choose(site);

  expect(spokenPanels(phone)).toEqual(spoken);
});

test('the alert that it holds is not raised again', async () => {
  const phone = await startOnSample({ isOnline: true });

  await pass(11 * MINUTE);

  expect(loggedStates(phone)).toEqual(['warning']);
  expect(notified(phone)).toEqual([]);
});
