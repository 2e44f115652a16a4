import { round } from '../numbers';
import { dcTerminal, device, quietAlarms, swinging } from './device';

const BMS_RUNNING = 9;

const ALARMS = quietAlarms(
  'LowVoltage',
  'HighVoltage',
  'LowSoc',
  'LowTemperature',
  'HighTemperature',
);

const HOUSE_BANK = {
  Soc: ({ soc }) => round(soc, 1),
  ...dcTerminal(({ batteryPower }) => batteryPower),
  'Dc/0/Power': ({ batteryPower }) => batteryPower,
  'Dc/0/Temperature': swinging(19, 3),
  ConsumedAmphours: ({ consumedAmphours }) => consumedAmphours,
  TimeToGo: ({ timeToGo }) => timeToGo,
  'History/ChargeCycles': 142,
  'History/LowVoltageAlarms': 2,
  ...ALARMS,
};

export const starterVolts = ({ isEngineOn }) => (isEngineOn ? 14.2 : 12.7);

/** A shunt on the house bank. Its second input may watch the starter battery. */
export const houseMonitor = ({ watchesStarter, ...identity }) =>
  device('battery', identity, {
    ...HOUSE_BANK,
    'Dc/1/Voltage': watchesStarter ? starterVolts : null,
    'Alarms/MidVoltage': null,
  });

export const starterMonitor = identity =>
  device('battery', identity, {
    Soc: 99,
    'Dc/0/Voltage': starterVolts,
    'Dc/0/Current': ({ isEngineOn }) => (isEngineOn ? 1.5 : 0),
    'Dc/0/Power': ({ isEngineOn }) => (isEngineOn ? 21 : 0),
    'Dc/0/Temperature': null,
    ConsumedAmphours: -1.1,
    TimeToGo: null,
    ...ALARMS,
  });

export const managedBattery = identity =>
  device('battery', identity, {
    ...HOUSE_BANK,
    Soh: 98,
    State: BMS_RUNNING,
    ErrorCode: 0,
    'System/MinCellVoltage': ({ cellVolts }) => round(cellVolts - 0.01, 2),
    'System/MaxCellVoltage': ({ cellVolts }) => round(cellVolts + 0.01, 2),
    ...quietAlarms('CellImbalance', 'LowCellVoltage', 'InternalFailure'),
  });
