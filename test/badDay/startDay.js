import { LOGINS } from '../../dev/logins';
import { BOAT, VAN } from '../../dev/portal';
import { MINUTE } from '../../src/config/constants';
import { editDashboard } from '../../src/store/slices/dashboards';
import { savePanel } from '../../src/utils/dashboardEdits';
import { openApp } from '../openApp';
import { aPanel } from '../panels';
import { happen, pass } from '../phone';
import { READING } from './faults';

/**
 * The whole app on a van and a boat, with its own record of what is true, to
 * hold the screen against. No level is used twice, so each tells where and
 * when it was measured.
 */
export async function startDay() {
  let clockError = 0;
  const trueNow = () => Date.now() - clockError;
  const phone = await openApp({
    login: LOGINS.several,
    portalOptions: { now: trueNow },
  });
  const { portal } = phone;

  const day = {
    phone,
    portal,
    trueNow,
    site: null,
    /** `{site, value, until}`, where `until` is when it stopped being true. */
    levels: [],
    /** `{site, id}` */
    panels: [],

    changeLevels() {
      day.levels.forEach(level => (level.until ??= trueNow()));
      for (const site of [VAN, BOAT]) {
        const value = day.levels.length + 1;
        day.levels.push({ site, value });
        portal.setValue(site.siteId, READING, value);
      }
    },

    addPanel() {
      const id = `panel-${day.panels.length}`;
      const panel = aPanel({
        id,
        readingId: READING,
        label: day.site.name,
        warnLow: 4,
        alertEnabled: true,
      });
      day.panels.push({ site: day.site, id });
      return phone.dispatch(editDashboard(old => savePanel(old, panel)));
    },

    switchTo(site) {
      day.site = site;
      return phone.choose(site);
    },

    setOnline(isOnline) {
      portal.goOffline(!isOnline);
      phone.services.network.set(isOnline);
    },

    shiftClock(ms) {
      clockError += ms;
      jest.setSystemTime(Date.now() + ms);
    },

    signInAgain() {
      portal.rejectTokens(false);
      // It may fail on a day like this, which changes nothing.
      return happen(() =>
        phone.runtime.account.signIn(LOGINS.several).catch(() => {}),
      );
    },

    // What never reached a full disk cannot come back, so the disk has room by then.
    restart() {
      phone.services.storage.failWrites(false);
      return phone.restart();
    },

    async endAllFaults() {
      portal.resetAnswers();
      portal.blockBroker(false);
      portal.silenceGateway(day.site.siteId, false);
      // MQTT.js's pings would have found a dead socket by now.
      await happen(() => portal.dropSockets());
      await happen(() => day.setOnline(true));
      await happen(() => phone.services.appState.set(true));
      portal.rejectTokens(false);
      if (phone.state().connection.status === 'rejected') {
        await day.signInAgain();
      }
      await pass(MINUTE);
    },
  };

  day.changeLevels();
  await pass(2000);
  for (const site of [BOAT, VAN]) {
    await day.switchTo(site);
    await day.addPanel();
  }
  return day;
}
