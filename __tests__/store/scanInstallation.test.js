import { LOGINS } from '../../dev/logins';
import { BOAT, VAN } from '../../dev/portal';
import { MAX_READINGS, MINUTE, SECOND } from '../../src/config/constants';
import { scanInstallation } from '../../src/store/scanInstallation';
import { selectDeviceNames } from '../../src/store/selectors/readings';
import { selectCatalog } from '../../src/store/slices/catalogs';
import { selectInstallation } from '../../src/store/slices/connection';
import { settingsChanged } from '../../src/store/slices/settings';
import { aPanel } from '../../test/panels';
import { happen, pass, START_TIME, startPhone } from '../../test/phone';

const CHARGE = 'battery/256/Soc';
const BROKER_ONLY = 'battery/256/Dc/0/Power';
const LEVEL = 'tank/20/Level';

const catalogOf = phone => selectCatalog(phone.state());
const sourcesOf = (phone, id) => catalogOf(phone).readings[id]?.sources;

const refusePortal = ({ portal }) =>
  portal.answerNext('installations', { status: 403 }, Infinity);
const blockBroker = ({ portal }) => happen(() => portal.blockBroker());

async function letGatewaySleep(phone) {
  await phone.dispatch(settingsChanged({ dataSaver: true }));
  await pass(2 * MINUTE);
}

describe('joining the two sources', () => {
  test('a reading that both have is listed once', async () => {
    const phone = await startPhone({ scanned: true });

    expect(sourcesOf(phone, CHARGE)).toEqual(['diagnostics', 'broker']);
  });

  test('the portal’s part survives when polling stops halfway', async () => {
    const phone = await startPhone();
    phone.portal.answerNext('diagnostics', { delayMs: 5 * SECOND }, Infinity);
    await happen(() => phone.portal.dropSockets());

    const installation = selectInstallation(phone.state());
    const scan = scanInstallation(phone.runtime, installation);
    await Promise.allSettled([scan, pass(10 * SECOND)]);

    expect(sourcesOf(phone, CHARGE)).toContain('diagnostics');
  });

  test('the portal’s GPS 0 is the broker’s GPS', async () => {
    const phone = await startPhone({ scanned: true });

    expect(
      Object.keys(catalogOf(phone).devices).filter(id => id.startsWith('gps')),
    ).toEqual(['gps/1']);
  });

  test('settings and platform details are neither listed nor returned', async () => {
    const phone = await startPhone();
    phone.portal.setValue(VAN.siteId, 'settings/0/CustomName', 'private');
    phone.portal.setValue(VAN.siteId, 'platform/0/Network/Wifi', 'private');

    const scan = await phone.scan();

    expect(JSON.stringify([scan, catalogOf(phone)])).not.toMatch(
      /settings\/|platform\/|private/,
    );
  });

  test('one shunt goes by its owner’s name, and its twin by product and instance', async () => {
    const phone = await startPhone({ login: LOGINS.several, site: BOAT });
    phone.portal.setValue(BOAT.siteId, 'battery/280/CustomName', '');
    phone.portal.setValue(BOAT.siteId, 'battery/280/ProductName', 'SmartShunt');

    await phone.scan();

    expect(selectDeviceNames(phone.state())).toMatchObject({
      'battery/279': 'House',
      'battery/280': 'SmartShunt 280',
    });
  });
});

describe('a source that is refused', () => {
  test('the portal alone lists its readings', async () => {
    const phone = await startPhone();
    await blockBroker(phone);

    const { values } = await phone.scan();

    expect(values[CHARGE]).toBe(82);
    expect(sourcesOf(phone, CHARGE)).toEqual(['diagnostics']);
  });

  test('the broker alone lists its readings', async () => {
    const phone = await startPhone();
    refusePortal(phone);

    await phone.scan();

    expect(sourcesOf(phone, CHARGE)).toEqual(['broker']);
  });

  test('with neither, the scan fails and the catalog stays', async () => {
    const phone = await startPhone({ scanned: true });
    const before = catalogOf(phone);
    await happen(() => phone.portal.goOffline());

    await expect(phone.scan()).rejects.toMatchObject({ kind: 'offline' });

    expect(catalogOf(phone)).toBe(before);
  });

  test('a monitor-only account still learns how the portal logs a reading', async () => {
    const phone = await startPhone({
      login: LOGINS.monitorOnly,
      scanned: true,
    });

    expect(
      catalogOf(phone).readings['solarcharger/278/Pv/V'].attribute,
    ).toMatchObject({ code: 'PVV', instance: 278 });
  });

  test('a rescan without the portal keeps the unit that the portal gave', async () => {
    const phone = await startPhone({ scanned: true });
    refusePortal(phone);

    await phone.scan();

    expect(
      catalogOf(phone).readings['temperature/24/Temperature'].attribute.unit,
    ).toBe('°C');
  });
});

describe('absence', () => {
  test('a removed device leaves the catalog', async () => {
    const phone = await startPhone({ scanned: true });
    await happen(() => phone.portal.removeDevice(VAN.siteId, 'tank/20'));
    await pass(MINUTE);

    await phone.scan();

    expect(catalogOf(phone).devices['tank/20']).toBeUndefined();
  });

  async function restartAfterRenumbering() {
    const phone = await startPhone({
      scanned: true,
      panels: [aPanel({ readingId: LEVEL })],
    });
    await happen(() => phone.portal.renumberDevice(VAN.siteId, 'tank/20', 30));
    await phone.scan();
    await phone.restart();
    return phone;
  }

  test('a renumbered device is listed under its new number', async () => {
    const phone = await restartAfterRenumbering();

    expect(sourcesOf(phone, 'tank/30/Level')).toContain('broker');
  });

  test('the panel of a renumbered device is Unavailable after a restart', async () => {
    const phone = await restartAfterRenumbering();

    expect(phone.reading(LEVEL).presence).toBe('unavailable');
  });

  test.each([
    ['the broker is blocked', blockBroker],
    [
      'the gateway is silent',
      ({ portal }) => portal.silenceGateway(VAN.siteId),
    ],
    ['Data saver is on', letGatewaySleep],
  ])('a broker’s reading survives a rescan while %s', async (_, hinder) => {
    const phone = await startPhone({ scanned: true });
    await hinder(phone);

    await phone.scan();

    expect(sourcesOf(phone, BROKER_ONLY)).toEqual(['broker']);
  });

  test('hardware that was replaced long ago is not listed', async () => {
    const phone = await startPhone();
    await blockBroker(phone);
    const logged = (instance, timestamp) => ({
      idDataAttribute: 51,
      code: 'SOC',
      dbusServiceType: 'battery',
      dbusPath: '/Soc',
      rawValue: 50,
      instance,
      timestamp,
    });
    const records = [logged(256, START_TIME / 1000), logged(200, 1.5e9)];
    phone.portal.answerNext(
      'diagnostics',
      { body: { records, num_records: 2 } },
      Infinity,
    );
    await pass(MINUTE);

    await phone.scan();

    expect(Object.keys(catalogOf(phone).readings)).toEqual([CHARGE]);
  });
});

test('an installation with too many readings is refused, and nothing is stored', async () => {
  const phone = await startPhone();
  const values = new Map(
    Array.from({ length: MAX_READINGS + 1 }, (_, index) => [
      `battery/1/Cell${index}`,
      { value: 1, at: START_TIME },
    ]),
  );
  phone.runtime.watcher.scanBroker = async () => ({ values, isComplete: true });

  await expect(phone.scan()).rejects.toThrow('over 50,000 readings');

  expect(catalogOf(phone).scannedAt).toBeNull();
});

test('a position that the summary gives without a time is listed', async () => {
  const phone = await startPhone({
    login: LOGINS.monitorOnly,
    prepare({ portal }) {
      portal.blockBroker();
    },
  });

  const { measuredAt } = await phone.scan();

  expect(measuredAt).toHaveProperty(['gps/0/Position/Latitude'], null);
});

test('a portal that hangs holds the broker’s readings back for only 10 s', async () => {
  const phone = await startPhone();
  phone.portal.timeOut();

  scanInstallation(phone.runtime, selectInstallation(phone.state()));
  await pass(11 * SECOND);

  expect(sourcesOf(phone, CHARGE)).toEqual(['broker']);
});
