import { dcTerminals } from './common';
import { GENERATOR_ERRORS, GENSET_ERRORS } from './errors';
import { acMeter } from './meters';
import { GENERATOR_REASONS } from './states';
import {
  celsius,
  codes,
  count,
  errorCode,
  number,
  onOff,
  percent,
  rpm,
  seconds,
  state,
  volts,
  watts,
  yesNo,
} from './types';

const runState = state({
  0: 'Stopped',
  1: 'Running',
  2: 'Warming up',
  3: 'Cooling down',
  4: 'Stopping',
  10: 'Error',
});
const engineStatus = state({
  0: 'Standby',
  ...codes(1, 7, 'Starting up'),
  8: 'Running',
  9: 'Stopping',
  10: 'Error',
});
const direction = state({ 0: 'Neutral', 1: 'Reverse', 2: 'Forward' });

/** The gateway's start and stop logic. The engine itself is a `genset`. */
export const generator = {
  '/State': runState('State', 1),
  '/RunningByConditionCode': state(GENERATOR_REASONS)('Run reason', 2),
  '/Runtime': seconds('Run time', 3),
  '/TodayRuntime': seconds('Run time today', 4),
  '/ServiceCounter': seconds('Time to service', 5),
  '/AutoStartEnabled': onOff('Automatic start', 6),
  '/ManualStart': yesNo('Started by hand'),
  '/QuietHours': yesNo('In quiet hours'),
  '/Error': errorCode(GENERATOR_ERRORS)('Error'),
};

const engine = {
  '/StatusCode': engineStatus('Status', 2),
  '/Engine/Load': percent('Engine load', 5),
  '/Engine/Speed': rpm('Engine speed', 6),
  '/Engine/CoolantTemperature': celsius('Coolant temperature', 7),
  '/Engine/OperatingHours': seconds('Total run time', 8),
  '/StarterVoltage': volts('Starter voltage', 9),
  '/Engine/WindingTemperature': celsius('Winding temperature'),
  '/Engine/ExhaustTemperature': celsius('Exhaust temperature'),
  // Older firmware misspells the path.
  '/Engine/ExaustTemperature': celsius('Exhaust gas temperature'),
  '/Engine/OilTemperature': celsius('Oil temperature'),
  '/Engine/OilPressure': number('kPa', 0, 'pressure')('Oil pressure'),
  '/AutoStart': onOff('Automatic start'),
  '/Start': yesNo('Asked to run'),
  '/NrOfPhases': count('Phases'),
  '/ErrorCode': errorCode(GENSET_ERRORS)('Error'),
};

export const genset = { ...acMeter('Energy produced'), ...engine };

export const dcgenset = { ...dcTerminals, ...engine };

export const motordrive = {
  ...dcTerminals,
  '/Dc/0/Power': watts('Power', 1),
  '/Motor/RPM': rpm('Motor speed', 4),
  '/Motor/Direction': direction('Direction', 5),
  '/Motor/Temperature': celsius('Motor temperature', 6),
  '/Controller/Temperature': celsius('Controller temperature', 8),
  '/Coolant/Temperature': celsius('Coolant temperature', 9),
};

export const pump = { '/State': runState('State', 1) };
