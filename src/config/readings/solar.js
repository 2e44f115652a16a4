import { chargerStatus } from './chargers';
import { CHARGER_ERRORS } from './errors';
import { CHARGER_STATES } from './states';
import {
  amps,
  celsius,
  count,
  each,
  kilowattHours,
  minutes,
  onOff,
  pvVolts,
  range,
  state,
  volts,
  watts,
} from './types';

const pastError = state({ 0: 'No error', ...CHARGER_ERRORS });
const trackerMode = state({
  0: 'Off',
  1: 'Limited',
  2: 'Tracking',
  255: 'Not available',
});

/** What a charger remembers about one period. */
const period = (root, when) => ({
  [`${root}/Yield`]: kilowattHours(`Yield ${when}`),
  [`${root}/Consumption`]: kilowattHours(`Load energy ${when}`),
  [`${root}/MaxPower`]: watts(`Peak power ${when}`),
  [`${root}/MaxPvVoltage`]: pvVolts(`Highest PV voltage ${when}`),
  [`${root}/MinBatteryVoltage`]: volts(`Lowest battery voltage ${when}`),
  [`${root}/MaxBatteryVoltage`]: volts(`Highest battery voltage ${when}`),
  [`${root}/MaxBatteryCurrent`]: amps(`Highest current ${when}`),
  [`${root}/TimeInBulk`]: minutes(`Time in bulk ${when}`),
  [`${root}/TimeInAbsorption`]: minutes(`Time in absorption ${when}`),
  [`${root}/TimeInFloat`]: minutes(`Time in float ${when}`),
  ...each(range(1, 4), n => ({
    [`${root}/LastError${n}`]: pastError(`Past error ${n}, ${when}`),
  })),
});

/** The solar side of a charger, also built into some inverters. */
export const solarInput = {
  ...period('/History/Overall', 'ever'),
  ...period('/History/Daily/0', 'today'),
  ...period('/History/Daily/1', 'yesterday'),
  ...each(range(2, 30), n => period(`/History/Daily/${n}`, `${n} days ago`)),
  '/Yield/Power': watts('Solar power', 1),
  '/History/Daily/0/Yield': kilowattHours('Yield today', 2),
  '/History/Daily/1/Yield': kilowattHours('Yield yesterday', 8),
  '/History/Daily/0/MaxPower': watts('Peak power today', 9),
  '/History/Overall/DaysAvailable': count('Days of history'),
  '/Yield/User': kilowattHours('Total yield', 10),
  '/Yield/System': kilowattHours('Lifetime yield'),
  '/Pv/V': pvVolts('PV voltage', 3),
  '/Pv/I': amps('PV current', 4),
  '/MppOperationMode': trackerMode('Tracker mode'),
  '/NrOfTrackers': count('Trackers'),
  ...each(range(0, 3), n => ({
    [`/Pv/${n}/V`]: pvVolts(`Tracker ${n + 1} voltage`, 20 + n),
    [`/Pv/${n}/P`]: watts(`Tracker ${n + 1} power`, 20 + n),
    [`/Pv/${n}/MppOperationMode`]: trackerMode(`Tracker ${n + 1} mode`),
  })),
};

export const solarcharger = {
  ...solarInput,
  ...chargerStatus,
  '/State': state({ ...CHARGER_STATES, 11: 'Other' })('State', 5),
  '/Dc/0/Voltage': volts('Battery voltage', 6),
  '/Dc/0/Current': amps('Charge current', 7),
  '/Dc/0/Temperature': celsius('Battery temperature'),
  '/Load/I': amps('Load current', 11),
  '/Load/State': onOff('Load output'),
};
