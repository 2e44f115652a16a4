import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { selectLogEntries } from '../../../src/store/slices/alertLog';
import { alertsAdvanced } from '../../../src/store/slices/alerts';
import {
  CHARGE,
  loggedStates,
  notified,
  setAppOpen,
  setValue,
  SOC,
  WATER,
} from '../../../test/alerts';
import { aPanel } from '../../../test/panels';
import { startPhone } from '../../../test/phone';

const storedLog = phone =>
  phone.services.storage.entries()[
    `driftwatt/alertLog/${phone.state().connection.activeId}`
  ];

test('50,000 events leave the newest 1,000, in a record that Android can read', async () => {
  const phone = await startPhone({ panels: [CHARGE] });
  await setValue(phone, SOC, 28);
  const [entry] = selectLogEntries(phone.state());
  const thousandMore = alertsAdvanced({
    installationId: phone.state().connection.activeId,
    tracks: {},
    toldPanelIds: [],
    entries: Array(1000).fill(entry),
    now: entry.at,
  });

  for (let round = 0; round < 50; round += 1) {
    phone.runtime.store.dispatch(thousandMore);
  }
  await phone.restart();

  const entries = selectLogEntries(phone.state());
  expect(entries).toHaveLength(1000);
  expect(entries[0].id).toBe(50_001);
  expect(storedLog(phone).length).toBeLessThan(500_000);
});

test('a log that cannot be read is left alone, and alerts go on', async () => {
  const phone = await startPhone({ panels: [CHARGE, WATER] });
  await setValue(phone, SOC, 28);
  const before = storedLog(phone);

  await phone.restart(({ services }) =>
    services.storage.failNextRead('alertLog'),
  );
  await setValue(phone, WATER.readingId, 5);

  expect(notified(phone)).toEqual([expect.stringContaining('Water')]);
  expect(storedLog(phone)).toBe(before);
});

test('an alert on a position stores no position', async () => {
  const readingId = 'gps/1/Position/Latitude';
  const drift = aPanel({
    readingId,
    unit: '°',
    warnHigh: 53,
    alertEnabled: true,
  });
  const phone = await startPhone({ panels: [drift] });

  await setValue(phone, readingId, 53.48121);
  await setAppOpen(phone, false);

  expect(loggedStates(phone)).toEqual(['warning']);
  expect(JSON.stringify(phone.services.storage.entries())).not.toContain(
    '53.48',
  );
});

test('each installation has its own log', async () => {
  const phone = await startPhone({
    login: LOGINS.several,
    site: VAN,
    panels: [CHARGE],
  });
  await setValue(phone, SOC, 28);

  await phone.choose(BOAT);
  expect(loggedStates(phone)).toEqual([]);
  await phone.choose(VAN);

  expect(loggedStates(phone)).toEqual(['warning']);
});
