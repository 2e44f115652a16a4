import { VAN } from '../../../dev/portal';
import { MINUTE, SECOND } from '../../../src/config/constants';
import { catalogScanned } from '../../../src/store/slices/catalogs';
import {
  editDashboard,
  selectPanels,
} from '../../../src/store/slices/dashboards';
import { EMPTY_CATALOG } from '../../../src/utils/catalog';
import { savePanel } from '../../../src/utils/dashboardEdits';
import { aPanel } from '../../../test/panels';
import { happen, pass, startPhone } from '../../../test/phone';

const CHARGE = 'battery/256/Soc';
const panels = [aPanel()];
const addPanel = () =>
  editDashboard(old => savePanel(old, aPanel({ id: 'second' })));

const keyOf = (phone, slice) =>
  `driftwatt/${slice}/${phone.state().connection.activeId}`;

test('the app reopens offline with its last values, marked as old', async () => {
  const phone = await startPhone({ panels });

  await phone.restart(({ services }) => services.network.set(false));

  expect(phone.reading(CHARGE)).toMatchObject({
    value: 82,
    presence: 'outOfDate',
  });
});

test('an edit is saved without waiting for the app to sleep', async () => {
  const phone = await startPhone({ panels });

  await phone.dispatch(addPanel());

  const stored = phone.services.storage.entries()[keyOf(phone, 'dashboards')];
  expect(JSON.parse(stored).data.panels).toHaveLength(2);
});

test('an edit made as the app goes to sleep is saved with no timer’s help', async () => {
  const phone = await startPhone({ panels });

  phone.runtime.store.dispatch(addPanel());
  phone.services.appState.set(false);
  await pass(0);

  expect(
    phone.services.storage.entries()[keyOf(phone, 'dashboards')],
  ).toContain('second');
});

test('live values do not cause a write each', async () => {
  const { portal, services } = await startPhone({ panels });
  const writesBefore = services.storage.writes;

  for (let second = 0; second < 120; second += 1) {
    portal.setValue(VAN.siteId, CHARGE, 50 + second / 10);
    await pass(SECOND);
  }

  expect(services.storage.writes - writesBefore).toBeLessThanOrEqual(6);
});

test('data that was locked at a background start opens with the app', async () => {
  const phone = await startPhone({ panels });
  await phone.restart(({ services }) => {
    services.appState.set(false);
    services.storage.failNextRead('dashboards');
  });

  await happen(() => phone.services.appState.set(true));

  expect(selectPanels(phone.state())).toHaveLength(1);
});

test('a catalog that Android could not read back is not stored', async () => {
  const phone = await startPhone({ scanned: true });
  const readings = Object.fromEntries(
    Array.from({ length: 45_000 }, (_, index) => [
      `battery/1/Voltages/Cell${index}`,
      { sources: ['broker'] },
    ]),
  );

  await phone.dispatch(
    catalogScanned({
      installationId: phone.state().connection.activeId,
      catalog: { ...EMPTY_CATALOG, readings },
    }),
  );

  expect(Object.keys(phone.services.storage.entries())).not.toContain(
    keyOf(phone, 'catalogs'),
  );
});

describe('a write that fails', () => {
  async function startWithFailedWrite() {
    const phone = await startPhone({ panels });
    phone.services.storage.failWrites();
    await phone.dispatch(addPanel());
    return phone;
  }

  test('is reported', async () => {
    const phone = await startWithFailedWrite();

    expect(phone.state().session.hasUnsavedChanges).toBe(true);
  });

  test('is tried again within a minute', async () => {
    const phone = await startWithFailedWrite();

    phone.services.storage.failWrites(false);
    await pass(MINUTE);

    expect(
      phone.services.storage.entries()[keyOf(phone, 'dashboards')],
    ).toContain('second');
    expect(phone.state().session.hasUnsavedChanges).toBe(false);
  });
});

describe('dashboards that cannot be read', () => {
  async function startWithFailedRead() {
    const phone = await startPhone({ panels });
    await phone.restart(({ services }) =>
      services.storage.failNextRead('dashboards'),
    );
    return phone;
  }

  test('are not written over', async () => {
    const { services } = await startWithFailedRead();

    await pass(2 * MINUTE);
    await happen(() => services.appState.set(false));

    expect(services.storage.writes).toBe(0);
  });

  test('open whole on the next try', async () => {
    const phone = await startWithFailedRead();

    await happen(() => phone.runtime.open());

    expect(selectPanels(phone.state())).toHaveLength(1);
  });
});

test('last values that cannot be read are left alone, and the app runs', async () => {
  const phone = await startPhone({ panels });
  await phone.restart(({ services }) =>
    services.storage.failNextRead('lastValues'),
  );
  const key = keyOf(phone, 'lastValues');
  const before = phone.services.storage.entries()[key];

  await pass(2 * MINUTE);

  expect(phone.status()).toBe('live');
  expect(phone.services.storage.entries()[key]).toBe(before);
});

test.each([
  ['newer', '{"format":2,"data":{}}'],
  ['unreadable', '{"format":1,"data":{"colu'],
  ['unreadable', '{"format":1,"data":null}'],
])(
  'stored data is "%s", and untouched, when a dashboard is %s',
  async (problem, text) => {
    const phone = await startPhone({ panels });
    const key = keyOf(phone, 'dashboards');

    await phone.restart(({ services }) => services.storage.setItem(key, text));
    await pass(2 * MINUTE);

    expect(phone.state().session.storage).toBe(problem);
    expect(phone.services.storage.entries()[key]).toBe(text);
  },
);
