import { shunt } from './common';
import {
  acVolts,
  amps,
  codes,
  eachPhase,
  errorCode,
  hertz,
  kilowattHours,
  seconds,
  state,
  watts,
} from './types';

export const dcMeter = {
  ...shunt,
  '/Dc/0/Power': watts('Power', 1),
  '/History/EnergyIn': kilowattHours('Energy used'),
  '/History/EnergyOut': kilowattHours('Energy produced'),
};

/** `energy` says what the forward counter means for this kind of device. */
export const acMeter = energy => ({
  '/Ac/Power': watts('Power', 1),
  '/Ac/Voltage': acVolts('Voltage'),
  '/Ac/Current': amps('Current'),
  '/Ac/Frequency': hertz('Frequency'),
  '/Ac/Energy/Forward': kilowattHours(energy, 12),
  '/Ac/Energy/Reverse': kilowattHours('Energy returned', 13),
  '/ErrorCode': errorCode({})('Error'),
  ...eachPhase(phase => ({
    [`/Ac/${phase}/Power`]: watts(`Power ${phase}`, 10),
    [`/Ac/${phase}/Voltage`]: acVolts(`Voltage ${phase}`, 11),
    [`/Ac/${phase}/Current`]: amps(`Current ${phase}`),
    [`/Ac/${phase}/Frequency`]: hertz(`Frequency ${phase}`),
    [`/Ac/${phase}/Energy/Forward`]: kilowattHours(`${energy} ${phase}`),
    [`/Ac/${phase}/Energy/Reverse`]: kilowattHours(`Energy returned ${phase}`),
  })),
});

export const grid = acMeter('Energy imported');

export const acload = acMeter('Energy used');

const wiredTo = state({ 0: 'AC input 1', 1: 'AC output', 2: 'AC input 2' });

export const pvinverter = {
  ...acMeter('Total yield'),
  '/Ac/MaxPower': watts('Rated power'),
  '/Position': wiredTo('Wired to'),
};

const carStatus = state({
  0: 'Disconnected',
  1: 'Connected',
  2: 'Charging',
  3: 'Charged',
  4: 'Waiting for sun',
  5: 'Waiting for a card',
  6: 'Waiting to start',
  7: 'Battery too low',
  ...codes(8, 14, 'Fault'),
  20: 'Charging limit',
  21: 'Starting',
  ...codes(22, 23, 'Switching phases'),
  24: 'Stopping',
});

export const evcharger = {
  ...acload,
  '/Status': carStatus('Status', 2),
  '/Current': amps('Charge current', 3),
  '/Session/Energy': kilowattHours('Session energy', 4),
  '/Session/Time': seconds('Session time', 5),
  '/ChargingTime': seconds('Charging time'),
  '/Mode': state({ 0: 'Manual', 1: 'Automatic' })('Mode'),
};
