import { round } from '../numbers';
import { starterVolts } from './batteries';
import {
  chargeStage,
  dcTerminal,
  device,
  quietAlarms,
  STATE,
  under,
} from './device';
import { hoursRunning } from './schedule';

const MAINS_VOLTS = 230;
const TRACKING = 2;
const DISCONNECTED = 240;
const TEST_RUN = 2;

const acLine = (wattsOf, isLive = () => true) => ({
  V: moment => (isLive(moment) ? MAINS_VOLTS : 0),
  F: moment => (isLive(moment) ? 50 : 0),
  I: moment => round(wattsOf(moment) / MAINS_VOLTS, 1),
  P: wattsOf,
});

const AC_OUTPUT = under(
  'Ac/Out/L1',
  acLine(({ acLoad }) => acLoad),
);

/** `share` is this charger's part of all the panels. */
export const solarCharger = ({ share = 1, panelVolts, ...identity }) =>
  device('solarcharger', identity, {
    'Yield/Power': ({ solar }) => round(solar * share, 1),
    'Pv/V': ({ sun }) => (sun > 0 ? round(panelVolts * (0.9 + sun / 8), 1) : 0),
    ...dcTerminal(({ solar }) => solar * share),
    'History/Daily/0/Yield': moment => round(moment.yieldToday * share, 2),
    'History/Daily/1/Yield': moment => round(moment.yieldYesterday * share, 2),
    State: moment => (moment.sun > 0 ? chargeStage(moment) : STATE.off),
    MppOperationMode: ({ sun }) => (sun > 0 ? TRACKING : 0),
    Mode: 1,
    ErrorCode: 0,
  });

const ENGINE_CHARGING = {
  ...dcTerminal(moment => moment.alternator),
  'Dc/0/Power': moment => moment.alternator,
  State: moment => (moment.isEngineOn ? chargeStage(moment) : STATE.off),
  Mode: 1,
  ErrorCode: 0,
};

export const dcDcCharger = identity =>
  device('alternator', identity, {
    ...ENGINE_CHARGING,
    'Dc/In/V': starterVolts,
    'Dc/In/P': moment => moment.alternator,
    DeviceOffReason: ({ isEngineOn }) => (isEngineOn ? 0 : 128),
  });

export const alternator = identity =>
  device('alternator', identity, {
    ...ENGINE_CHARGING,
    'Dc/0/Temperature': moment => round(20 + moment.alternator / 25),
    'Engine/Speed': ({ isEngineOn }) => (isEngineOn ? 1900 : 0),
    ...quietAlarms('HighVoltage', 'HighTemperature'),
  });

export const inverter = identity =>
  device('inverter', identity, {
    ...AC_OUTPUT,
    ...dcTerminal(({ acLoad }) => -acLoad),
    State: STATE.inverting,
    Mode: 2,
    ...quietAlarms('LowVoltage', 'HighTemperature', 'Overload'),
  });

export const inverterCharger = ({ currentLimit, ...identity }) =>
  device('vebus', identity, {
    ...under(
      'Ac/ActiveIn/L1',
      acLine(
        ({ acIn }) => acIn,
        ({ hasAcIn }) => hasAcIn,
      ),
    ),
    'Ac/ActiveIn/ActiveInput': ({ hasAcIn }) => (hasAcIn ? 0 : DISCONNECTED),
    'Ac/ActiveIn/Connected': ({ hasAcIn }) => Number(hasAcIn),
    'Ac/ActiveIn/CurrentLimit': currentLimit,
    ...AC_OUTPUT,
    'Ac/Out/L2/P': null,
    ...dcTerminal(({ acIn, acLoad }) => acIn - acLoad),
    'Dc/0/Power': ({ acIn, acLoad }) => acIn - acLoad,
    State: moment => (moment.hasAcIn ? chargeStage(moment) : STATE.inverting),
    Mode: 3,
    VebusError: 0,
    ...quietAlarms('HighTemperature', 'LowBattery', 'Overload', 'GridLost'),
    ...quietAlarms('L1/Overload', 'L1/Ripple'),
  });

export const generator = ({ schedule, ...identity }) =>
  device('generator', identity, {
    State: ({ hasAcIn }) => Number(hasAcIn),
    RunningByConditionCode: ({ hasAcIn }) => (hasAcIn ? TEST_RUN : 0),
    Runtime: ({ clock }) => Math.floor(hoursRunning(schedule, clock) * 60) * 60,
    AutoStartEnabled: 1,
    Error: 0,
    ...quietAlarms('NoGeneratorAtAcIn'),
  });
