import { VAN } from '../dev/portal';
import { selectLogEntries } from '../src/store/slices/alertLog';
import { aPanel } from './panels';
import { happen, pass } from './phone';

export const SOC = 'battery/256/Soc';
export const LOW_VOLTAGE = 'battery/256/Alarms/LowVoltage';

/** The van's charge, which is 82 % until a test sets it. */
export const CHARGE = aPanel({ warnLow: 30, critLow: 15, alertEnabled: true });

/** The van's fresh water, which is 68 % until a test sets it. */
export const WATER = aPanel({
  readingId: 'tank/20/Level',
  label: 'Water',
  warnLow: 20,
  alertEnabled: true,
});

/** `LOW_VOLTAGE` as the portal's alarm log lists it. */
export const LOGGED_LOW_VOLTAGE = {
  description: 'Low voltage alarm',
  device: 'Battery Monitor',
  instance: 256,
  idDataAttribute: 119,
  nameEnum: 'Alarm',
};

export const setValue = (phone, readingId, value) =>
  happen(() => phone.portal.setValue(VAN.siteId, readingId, value));

export const setAppOpen = (phone, isOpen) =>
  happen(() => phone.services.appState.set(isOpen));

/** Gives the app one background window, and resolves to whether it finished in time. */
export async function giveWindow(phone, ms = 500) {
  const onFinish = jest.fn();
  phone.runtime.checkInBackground().then(onFinish);
  await pass(ms);
  return onFinish.mock.calls.length > 0;
}

export const notified = phone =>
  phone.services.notifications.shown.map(
    ({ title, body }) => `${title} | ${body}`,
  );

/** The log's states, oldest first. */
export const loggedStates = phone =>
  selectLogEntries(phone.state())
    .map(({ state }) => state)
    .reverse();
