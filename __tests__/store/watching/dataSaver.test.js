import { VAN } from '../../../dev/portal';
import { MINUTE, SECOND } from '../../../src/config/constants';
import { selectCatalog } from '../../../src/store/slices/catalogs';
import { aPanel } from '../../../test/panels';
import { pass, startPhone } from '../../../test/phone';

const CHARGE = 'battery/256/Soc';
const WATER = 'tank/20/Level';
const { siteId, portalId } = VAN;

function startSavingPhone() {
  return startPhone({
    settings: { dataSaver: true },
    panels: [aPanel(), aPanel({ readingId: WATER })],
  });
}

test('only the readings in use are asked for, every 20 s', async () => {
  const { portal } = await startSavingPhone();
  const round = [`R/${portalId}/${CHARGE}`, `R/${portalId}/${WATER}`];
  portal.clearRecords();

  await pass(MINUTE);

  expect(portal.published.map(({ topic }) => topic)).toEqual([
    ...round,
    ...round,
    ...round,
  ]);
});

test('a change arrives within 20 s, with the gateway asleep', async () => {
  const phone = await startSavingPhone();

  phone.portal.setValue(siteId, CHARGE, 41);
  await pass(20 * SECOND);

  expect(phone.reading(CHARGE)).toMatchObject({
    value: 41,
    presence: 'current',
  });
  expect(phone.portal.isAwake(siteId)).toBe(false);
});

test('a reading whose read goes unanswered greys, while the rest stay live', async () => {
  const phone = await startSavingPhone();

  phone.portal.removeDevice(siteId, 'tank/20');
  await pass(30 * SECOND);

  expect(phone.reading(WATER).presence).toBe('outOfDate');
  expect(phone.status()).toBe('live');
});

test('when no read is answered, the app polls', async () => {
  const phone = await startSavingPhone();

  phone.portal.silenceGateway(siteId);
  await pass(31 * SECOND);

  expect(phone.status()).toBe('polling');
});

test('a scan finds the broker’s readings without waking the gateway', async () => {
  const phone = await startSavingPhone();

  await phone.scan();

  const { readings } = selectCatalog(phone.state());
  expect(readings['battery/256/Dc/0/Power'].sources).toEqual(['broker']);
  expect(phone.portal.isAwake(siteId)).toBe(false);
});
