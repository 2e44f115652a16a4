import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import {
  editDashboard,
  selectDashboard,
} from '../../../src/store/slices/dashboards';
import { unseal } from '../../../src/utils/backup/envelope';
import { aSite, backUp } from '../../../test/backups';
import { aDashboard, outlineOf } from '../../../test/dashboards';
import { openApp, tap, type } from '../../../test/openApp';
import { happen, pass } from '../../../test/phone';
import { visit } from '../../../test/settings';

const SCAN_TIME = 20_000;
const OLD = aDashboard({ Old: ['Old panel'] });
const TANKS = aDashboard({
  Tanks: [
    { label: 'Water', readingId: 'tank/20/Level' },
    { label: 'Gas', readingId: 'tank/22/Level' },
  ],
});
const VAN_SITE = aSite(VAN.siteId, {
  'tank/20/Level': { kind: 1 },
  'tank/22/Level': { kind: 8 },
});
const VAN_BACKUP = backUp(TANKS, VAN_SITE);

async function openBackup({ dashboard = OLD, site = VAN, ...options } = {}) {
  const phone = await openApp({ login: LOGINS.several, site, ...options });
  await phone.dispatch(editDashboard(() => dashboard));
  await visit('Settings');
  await tap(screen.getByText('Backup'));
  return phone;
}

async function paste(phone, text) {
  phone.services.clipboard.set(text);
  await tap('Paste');
  await pass(SCAN_TIME);
}

const outlineOn = phone => outlineOf(selectDashboard(phone.state()));

test('a shared dashboard comes back live on another phone', async () => {
  const oldPhone = await openBackup({ dashboard: TANKS });
  await tap('Share backup');
  screen.unmount();
  const newPhone = await openBackup();

  await paste(newPhone, oldPhone.services.sharing.shared[0].text);
  await tap('Restore dashboard');
  await pass(2000);

  expect(outlineOn(newPhone)).toEqual(['Tanks: Water, Gas']);
  expect(screen.getByLabelText(/^Water, 68 %/)).toBeOnTheScreen();
});

test('a backup holds no token, e-mail, portal id or position', async () => {
  const dashboard = aDashboard({
    Place: [{ readingId: 'gps/1/Position/Latitude', warnLow: 52.1 }],
  });
  const phone = await openBackup({ dashboard, scanned: true });

  await tap('Share backup');

  const [shared] = phone.services.sharing.shared;
  const everything = JSON.stringify([shared, unseal(shared.text)]);
  const secrets = [...Object.values(LOGINS.several), VAN.portalId, '52.1'];
  expect(secrets.filter(secret => everything.includes(secret))).toEqual([]);
});

test('the review says what will be replaced before anything changes', async () => {
  const phone = await openBackup();

  await type('Backup text', VAN_BACKUP);
  await tap('Review');
  await pass(SCAN_TIME);

  expect(
    screen.getByText('Replaces your 1 panel in 1 section'),
  ).toBeOnTheScreen();
  expect(outlineOn(phone)).toEqual(['Old: Old panel']);
});

test('the review tells of gauges that become value panels', async () => {
  const gauges = ['A', 'B', 'C'].map(label => ({ label, kind: 'gaugeArc' }));
  const phone = await openBackup();

  await paste(phone, backUp(aDashboard({ Power: gauges }), VAN_SITE));

  expect(screen.getByText('Shows 1 gauge as 1 value panel')).toBeOnTheScreen();
});

test('Back leaves the review and keeps the text', async () => {
  const phone = await openBackup();
  await paste(phone, VAN_BACKUP);

  await tap('Back');

  expect(screen.getByLabelText('Backup text')).toHaveDisplayValue(VAN_BACKUP);
});

test('a refused text shows its cause, and nothing changes', async () => {
  const phone = await openBackup();

  await paste(phone, VAN_BACKUP.padEnd(2_000_000));

  expect(screen.getByText(/over 1 MB/)).toBeOnTheScreen();
  expect(outlineOn(phone)).toEqual(['Old: Old panel']);
});

test('on the boat, water follows the water tank and gas stays Unavailable', async () => {
  const phone = await openBackup({ site: BOAT });

  await paste(phone, VAN_BACKUP);
  await tap('Confirm and restore');
  await pass(2000);

  expect(screen.getByLabelText(/^Water, 61 %/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Gas, unavailable/i)).toBeOnTheScreen();
});

test('the owner can choose the device that a panel is linked to', async () => {
  const phone = await openBackup({ site: BOAT });
  await paste(phone, backUp(aDashboard({ Power: ['Charge'] }), VAN_SITE));

  await tap('Battery, Not linked');
  await tap(screen.getByRole('radio', { name: 'Starter' }));
  await tap('Confirm and restore');

  expect(selectDashboard(phone.state()).panels).toMatchObject([
    { readingId: 'battery/280/Soc' },
  ]);
});

test('without a scan nothing can be restored, until a retry succeeds', async () => {
  const phone = await openBackup();
  await happen(() => phone.portal.goOffline());
  await paste(phone, VAN_BACKUP);
  expect(screen.queryByText('Restore dashboard')).toBeNull();

  phone.portal.goOffline(false);
  await tap('Try again');
  await pass(SCAN_TIME);

  expect(screen.getByText('Restore dashboard')).toBeOnTheScreen();
});

test('a share sheet that fails to open says so', async () => {
  const sharing = { shareText: () => Promise.reject(new Error('busy')) };
  await openBackup({ services: { sharing } });

  await tap('Share backup');

  expect(screen.getByText(/share sheet did not open/)).toBeOnTheScreen();
});

test('Paste says so when the clipboard cannot be read', async () => {
  const clipboard = { read: () => Promise.reject(new Error('denied')) };
  await openBackup({ services: { clipboard } });

  await tap('Paste');

  expect(screen.getByText(/clipboard could not be read/)).toBeOnTheScreen();
});

test('the review warns of limits that make a panel critical here', async () => {
  const water = { label: 'Water', readingId: 'tank/20/Level', critLow: 90 };
  const phone = await openBackup();

  await paste(phone, backUp(aDashboard({ Tanks: [water] }), VAN_SITE));

  expect(screen.getByText('Starts 1 panel as Critical')).toBeOnTheScreen();
});
