import { act } from '@testing-library/react-native';
import { LOGINS } from '../dev/logins';
import { createSimulatedPortal } from '../dev/portal';
import { createStandIns } from '../dev/standIns';
import { createPortalClient } from '../src/api/portalClient';
import { SECOND } from '../src/config/constants';
import { createBroker } from '../src/services/feed/broker';
import { createRuntime } from '../src/store/runtime';
import { selectReading } from '../src/store/selectors/readings';
import { selectStatus } from '../src/store/selectors/status';
import {
  installationChosen,
  selectInstallation,
} from '../src/store/slices/connection';
import { editDashboard } from '../src/store/slices/dashboards';
import { settingsChanged } from '../src/store/slices/settings';
import { scanInstallation } from '../src/store/scanInstallation';
import { savePanel } from '../src/utils/dashboardEdits';

export const START_TIME = Date.UTC(2027, 5, 15, 12);

/** Lets `ms` pass on the fake clock, with every reply and render that is due. */
export function pass(ms = 500) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Makes something happen outside the screen, and lets the app take it in. */
export async function happen(event) {
  await act(async () => {
    event();
  });
  await pass();
}

/** Restarts with a keystore that keeps failing, and waits until the app says so. */
export async function restartWithoutKeystore(phone) {
  await phone.restart(({ services }) => services.keystore.setLocked(true));
  await pass(10 * SECOND);
}

/**
 * A phone with the app's runtime but no screen, on a fake clock, talking to a
 * simulated portal whose values hold still.
 *
 * With a `login` (the van's by default; null for none) it is signed in, and has
 * the given `site` chosen, `settings` set, and `panels` on its dashboard.
 * `prepare(phone)` runs before the app starts.
 */
export async function startPhone({
  login = LOGINS.one,
  site,
  settings,
  panels = [],
  scanned = false,
  portalOptions,
  services: ownServices,
  prepare,
} = {}) {
  jest.useFakeTimers({ now: START_TIME });
  const portal = createSimulatedPortal({ moving: false, ...portalOptions });
  const disk = new Map();
  const openMap = name => disk.get(name) ?? disk.set(name, new Map()).get(name);

  const phone = {
    portal,
    state: () => phone.runtime.store.getState(),
    status: () => selectStatus(phone.state()),
    reading: readingId => selectReading(phone.state(), readingId),
    dispatch: action => happen(() => phone.runtime.store.dispatch(action)),

    choose({ siteId }) {
      const { installations } = phone.state().connection;
      const { id } = installations.find(each => each.siteId === siteId);
      return phone.dispatch(installationChosen(id));
    },

    async scan() {
      const installation = selectInstallation(phone.state());
      const scan = scanInstallation(phone.runtime, installation);
      await Promise.allSettled([scan, pass(5000)]);
      return scan;
    },

    /** Closes the app as the OS does, and starts it again on what it stored. */
    async restart(prepareAgain) {
      await happen(() => phone.services.appState.set(false));
      await launch(prepareAgain);
    },
  };

  async function launch(beforeStart) {
    phone.services = {
      ...createStandIns({ openMap }),
      portal: createPortalClient({ adapter: portal.adapter }),
      broker: createBroker({ connect: portal.connect }),
      ...ownServices,
    };
    await beforeStart?.(phone);
    phone.runtime = createRuntime(phone.services);
    await pass();
  }

  await launch(prepare);
  if (settings) {
    await phone.dispatch(settingsChanged(settings));
  }
  if (login) {
    await happen(() => phone.runtime.account.signIn(login));
  }
  if (site) {
    await phone.choose(site);
  }
  if (scanned) {
    await phone.scan();
  }
  if (panels.length > 0) {
    await phone.dispatch(
      editDashboard(dashboard => panels.reduce(savePanel, dashboard)),
    );
  }
  return phone;
}
