import fc from 'fast-check';
import { VAN } from '../../../dev/portal';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/config/constants';
import {
  selectLogEntries,
  selectUnreadIds,
} from '../../../src/store/slices/alertLog';
import { selectTracks } from '../../../src/store/slices/alerts';
import { editDashboard } from '../../../src/store/slices/dashboards';
import { selectHeldLevel } from '../../../src/store/slices/levels';
import { feedHeard } from '../../../src/store/slices/live';
import { changePanel, deletePanel } from '../../../src/utils/dashboardEdits';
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
import { happen, pass, startPhone } from '../../../test/phone';

const edit = (phone, changes) =>
  phone.dispatch(
    editDashboard(dashboard => changePanel(dashboard, CHARGE.id, changes)),
  );

async function setCharge(phone, ...values) {
  for (const value of values) {
    await setValue(phone, SOC, value);
  }
}

test('a notification names the installation, panel, value and limit', async () => {
  const phone = await startPhone({ panels: [CHARGE] });

  await setCharge(phone, 28);

  expect(notified(phone)).toEqual([
    'Camper van: House charge | Warning · 28 % · Low limit 30 %',
  ]);
});

test('a value that hovers at its threshold alerts once', async () => {
  const phone = await startPhone({ panels: [CHARGE] });

  await setCharge(phone, 30, 30.4, 29.9, 30.8, 30);
  await pass(11 * MINUTE);

  expect(notified(phone)).toHaveLength(1);
  expect(loggedStates(phone)).toEqual(['warning']);
});

test('the log gets every change of state at once', async () => {
  const phone = await startPhone({ panels: [CHARGE] });

  await setCharge(phone, 28, 10, 20, 50);

  expect(loggedStates(phone)).toEqual([
    'warning',
    'critical',
    'warning',
    'cleared',
  ]);
});

describe('a critical within ten minutes of a warning', () => {
  async function startHeldBack() {
    const phone = await startPhone({ panels: [CHARGE] });
    await setCharge(phone, 28, 12);
    return phone;
  }

  test('is sent when they are over', async () => {
    const phone = await startHeldBack();

    await pass(10 * MINUTE - 2 * SECOND);
    expect(notified(phone)).toHaveLength(1);
    await pass(2 * SECOND);

    expect(notified(phone)[1]).toContain('Critical · 12 %');
  });

  test('is dropped when it is no longer true', async () => {
    const phone = await startHeldBack();

    await setCharge(phone, 25);
    await pass(11 * MINUTE);

    expect(notified(phone)).toHaveLength(1);
  });

  test('waits for a current value', async () => {
    const phone = await startHeldBack();

    await happen(() => phone.services.network.set(false));
    await pass(HOUR);
    expect(notified(phone)).toHaveLength(1);
    await happen(() => phone.services.network.set(true));

    expect(notified(phone)).toHaveLength(2);
  });

  test('survives a restart', async () => {
    const phone = await startHeldBack();

    await phone.restart();
    expect(notified(phone)).toEqual([]);
    await pass(10 * MINUTE);

    expect(notified(phone)).toEqual([expect.stringContaining('Critical')]);
  });

  test.each([
    ['back', -DAY],
    ['forward', DAY],
  ])('is sent once with the clock set %s', async (way, shift) => {
    const phone = await startHeldBack();

    jest.setSystemTime(Date.now() + shift);
    await pass(10 * MINUTE);

    expect(notified(phone)).toHaveLength(2);
  });
});

test('no sequence of values notifies twice within ten minutes', async () => {
  const anyStep = fc.tuple(fc.option(fc.nat(50)), fc.nat(4 * MINUTE));
  const anySteps = fc.array(anyStep, { minLength: 10, maxLength: 20 });

  const property = fc.asyncProperty(anySteps, async steps => {
    const phone = await startPhone({ panels: [CHARGE] });
    const times = [];
    phone.services.notifications.onShow(() => times.push(Date.now()));

    for (const [value, wait] of steps) {
      await setCharge(phone, value);
      await pass(wait);
    }

    const gaps = times.slice(1).map((at, index) => at - times[index]);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(10 * MINUTE);
  });
  await fc.assert(property, { numRuns: 12 });
});

test('a restart repeats nothing', async () => {
  const phone = await startPhone({ panels: [CHARGE] });
  await setCharge(phone, 28);

  await phone.restart();
  await pass(11 * MINUTE);

  expect(notified(phone)).toEqual([]);
  expect(loggedStates(phone)).toEqual(['warning']);
});

test.each([null, 'fault'])(
  '%s for a value neither raises nor clears',
  async value => {
    const phone = await startPhone({ panels: [CHARGE] });

    await setCharge(phone, value, 28, value);

    expect(loggedStates(phone)).toEqual(['warning']);
  },
);

test('the empty payload of a tank that vanishes raises no low alert', async () => {
  const phone = await startPhone({ panels: [WATER] });

  await happen(() => phone.portal.sendRaw(VAN.siteId, WATER.readingId, ''));

  expect(phone.reading(WATER.readingId).presence).toBe('unavailable');
  expect(loggedStates(phone)).toEqual([]);
});

test('a cached value raises nothing', async () => {
  const phone = await startPhone({
    panels: [{ ...CHARGE, alertEnabled: false }],
  });
  await setCharge(phone, 10);
  await phone.restart(({ services }) => services.network.set(false));

  await edit(phone, { alertEnabled: true });

  expect(phone.reading(SOC).value).toBe(10);
  expect(loggedStates(phone)).toEqual([]);
});

test('a switch from live to polling raises nothing', async () => {
  const power = aPanel({
    readingId: 'battery/256/Dc/0/Power',
    alertEnabled: true,
  });
  const phone = await startPhone({ panels: [CHARGE, power], scanned: true });
  await setCharge(phone, 28);

  phone.portal.blockBroker();
  await pass(11 * MINUTE);

  expect(phone.status()).toBe('polling');
  expect(loggedStates(phone)).toEqual(['warning']);
});

test('a polled value alerts too', async () => {
  const phone = await startPhone({ panels: [CHARGE] });
  await happen(() => phone.portal.blockBroker());

  await setCharge(phone, 28);
  await pass(30 * SECOND);

  expect(notified(phone)).toHaveLength(1);
});

test('a chosen state alerts in its own word', async () => {
  const readingId = 'solarcharger/258/State';
  const charger = aPanel({
    readingId,
    label: 'Charger',
    unit: '',
    alertStates: [2],
    alertEnabled: true,
  });
  const phone = await startPhone({ panels: [charger] });

  await setValue(phone, readingId, 2);

  expect(notified(phone)).toEqual(['Camper van: Charger | Critical · Fault']);
});

test('sloshing water stays quiet within its hold time', async () => {
  const phone = await startPhone({ panels: [{ ...WATER, holdSeconds: 30 }] });

  for (const level of [15, 30, 12, 35, 18, 30]) {
    await setValue(phone, WATER.readingId, level);
    await pass(20 * SECOND);
  }

  expect(notified(phone)).toEqual([]);
  expect(selectUnreadIds(phone.state())).toEqual([]);
});

test('a low level that outlasts its hold time notifies', async () => {
  const phone = await startPhone({ panels: [{ ...WATER, holdSeconds: 30 }] });

  await setValue(phone, WATER.readingId, 15);
  await pass(30 * SECOND);

  expect(notified(phone)).toHaveLength(1);
  expect(selectUnreadIds(phone.state())).toHaveLength(1);
});

test('leaving the app in a hold time sends nothing', async () => {
  const phone = await startPhone({ panels: [{ ...WATER, holdSeconds: 30 }] });
  await setValue(phone, WATER.readingId, 15);

  await setAppOpen(phone, false);
  phone.portal.stop();

  expect(notified(phone)).toEqual([]);
});

test('leaving the app in a hold time leaves no timer', async () => {
  const phone = await startPhone({ panels: [{ ...WATER, holdSeconds: 30 }] });
  await setValue(phone, WATER.readingId, 15);

  await setAppOpen(phone, false);
  phone.portal.stop();

  expect(jest.getTimerCount()).toBe(0);
});

describe('editing a panel', () => {
  test('switching its alert on while the value is bad alerts once', async () => {
    const phone = await startPhone({
      panels: [{ ...CHARGE, alertEnabled: false }],
    });
    await setCharge(phone, 28);

    await edit(phone, { alertEnabled: true });
    await edit(phone, { label: 'Charge', warnLow: 29 });
    await pass(11 * MINUTE);

    expect(notified(phone)).toHaveLength(1);
  });

  test('switching it off drops what was held back', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    await setCharge(phone, 28, 12);

    await edit(phone, { alertEnabled: false });
    await pass(11 * MINUTE);

    expect(notified(phone)).toHaveLength(1);
  });

  test('switching it off and on does not get round the ten minutes', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    await setCharge(phone, 28);

    await edit(phone, { alertEnabled: false });
    await edit(phone, { alertEnabled: true });

    expect(notified(phone)).toHaveLength(1);
  });

  test('a changed limit ends the old hysteresis', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    await setCharge(phone, 28);

    await edit(phone, { warnLow: 27.5 });

    expect(selectHeldLevel(phone.state(), CHARGE.id)).toBe('normal');
    expect(loggedStates(phone)).toEqual(['warning', 'cleared']);
  });

  test('relinking it does not log that the old reading cleared', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    await setCharge(phone, 28);

    await edit(phone, { readingId: WATER.readingId, deviceId: WATER.deviceId });

    expect(loggedStates(phone)).toEqual(['warning']);
  });

  test('deleting it forgets its state', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    await setCharge(phone, 28);

    await phone.dispatch(
      editDashboard(dashboard => deletePanel(dashboard, CHARGE.id)),
    );

    expect(selectTracks(phone.state())).toEqual({});
  });

  test('deleting it keeps its log', async () => {
    const phone = await startPhone({ panels: [CHARGE] });
    await setCharge(phone, 28);

    await phone.dispatch(
      editDashboard(dashboard => deletePanel(dashboard, CHARGE.id)),
    );

    expect(selectLogEntries(phone.state())).toMatchObject([
      { title: 'House charge', value: '28 %' },
    ]);
  });
});

test('a phone that fails to notify still logs', async () => {
  const phone = await startPhone({ panels: [CHARGE] });
  phone.services.notifications.show = () => {
    throw new Error('No channel');
  };

  await setCharge(phone, 28, 50);

  expect(loggedStates(phone)).toEqual(['warning', 'cleared']);
});

test('a batch that changes no state dispatches nothing more', async () => {
  const phone = await startPhone({ panels: [CHARGE] });
  await setCharge(phone, 28, 12);
  const onDispatch = jest.fn();
  phone.runtime.store.subscribe(onDispatch);
  const at = Date.now();

  phone.runtime.store.dispatch(
    feedHeard({ at, samples: { [SOC]: { value: 11, at, via: 'feed' } } }),
  );

  expect(onDispatch).toHaveBeenCalledTimes(1);
});
