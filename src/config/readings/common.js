import {
  amps,
  celsius,
  count,
  relay,
  text,
  volts,
  watts,
  yesNo,
} from './types';

/** Rows of every device. */
export const identity = {
  '/Connected': yesNo('Connected'),
  '/CustomName': text('Name'),
  '/ProductName': text('Product'),
};

export const dcTerminals = {
  '/Dc/0/Voltage': volts('Voltage', 2),
  '/Dc/0/Current': amps('Current', 3),
  '/Dc/0/Power': watts('Power', 4),
  '/Dc/0/Temperature': celsius('Temperature', 7),
};

/** A shunt reports these whether it measures a battery, a load or a source. */
export const shunt = {
  ...dcTerminals,
  '/Dc/1/Voltage': volts('Starter voltage', 8),
  '/Relay/0/State': relay('Relay'),
  '/History/MinimumVoltage': volts('Lowest voltage'),
  '/History/MaximumVoltage': volts('Highest voltage'),
  '/History/MinimumStarterVoltage': volts('Lowest starter voltage'),
  '/History/MaximumStarterVoltage': volts('Highest starter voltage'),
  '/History/LowVoltageAlarms': count('Low voltage alarms so far'),
  '/History/HighVoltageAlarms': count('High voltage alarms so far'),
  '/History/LowStarterVoltageAlarms': count('Low starter alarms so far'),
  '/History/HighStarterVoltageAlarms': count('High starter alarms so far'),
};
