import { LOGINS } from '../../dev/logins';
import { VAN } from '../../dev/portal';
import { endpoints } from '../../src/api/endpoints';
import { SECOND } from '../../src/config/constants';
import { selectLogEntries } from '../../src/store/slices/alertLog';
import { selectCatalog } from '../../src/store/slices/catalogs';
import { selectPanels } from '../../src/store/slices/dashboards';
import { aPanel } from '../../test/panels';
import { happen, pass, startPhone } from '../../test/phone';

const panel = aPanel({ warnLow: 30, alertEnabled: true });

const signIn = (phone, login) =>
  happen(() => phone.runtime.account.signIn(login));

async function startAlertedPhone() {
  const phone = await startPhone({ scanned: true, panels: [panel] });
  phone.portal.setValue(VAN.siteId, panel.readingId, 28);
  await pass(2 * SECOND);
  return phone;
}

describe('another account', () => {
  test('sees no panel, alert or scan of the first, even on the same installation', async () => {
    const phone = await startAlertedPhone();

    await signIn(phone, LOGINS.several);
    await phone.choose(VAN);

    expect(selectPanels(phone.state())).toEqual([]);
    expect(selectLogEntries(phone.state())).toEqual([]);
    expect(selectCatalog(phone.state()).scannedAt).toBeNull();
  });

  test('finds no notification of the first', async () => {
    const phone = await startAlertedPhone();

    await signIn(phone, LOGINS.several);

    expect(phone.services.notifications.shown).toEqual([]);
  });

  test('finds no cached reply of the first', async () => {
    const phone = await startAlertedPhone();

    await signIn(phone, LOGINS.several);

    expect(phone.runtime.queryClient.getQueriesData({})).toEqual([]);
  });

  test('is not handed a late reply to the first', async () => {
    const phone = await startPhone();
    phone.portal.answerNext(endpoints.currentUser, { delayMs: 5 * SECOND });
    const reply = phone.runtime.account.reader()(endpoints.currentUser);

    await signIn(phone, LOGINS.several);
    await Promise.allSettled([reply, pass(5 * SECOND)]);

    await expect(reply).rejects.toThrow('The account was changed');
  });
});

test('signing back in finds the first account’s dashboard', async () => {
  const phone = await startAlertedPhone();
  await signIn(phone, LOGINS.several);
  await phone.restart();

  await signIn(phone, LOGINS.one);

  expect(selectPanels(phone.state())).toMatchObject([{ id: panel.id }]);
});

test('a new token for the same account keeps its notifications', async () => {
  const phone = await startAlertedPhone();

  await signIn(phone, LOGINS.one);

  expect(phone.services.notifications.shown).toHaveLength(1);
});
