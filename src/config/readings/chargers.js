import { batteryHistory } from './battery';
import { dcTerminals, shunt } from './common';
import { ALTERNATOR_ERRORS, CHARGER_ERRORS } from './errors';
import { CHARGER_MODES, CHARGER_STATES, OFF_REASONS } from './states';
import {
  amps,
  each,
  errorCode,
  flags,
  kilowattHours,
  percent,
  relay,
  rpm,
  state,
  volts,
  watts,
} from './types';

export const chargerStatus = {
  '/State': state(CHARGER_STATES)('State', 5),
  '/Mode': state(CHARGER_MODES)('Mode'),
  '/DeviceOffReason': flags(OFF_REASONS)('Off reason'),
  '/ErrorCode': errorCode(CHARGER_ERRORS)('Error'),
  '/Relay/0/State': relay('Relay'),
};

export const dcdc = {
  ...dcTerminals,
  ...chargerStatus,
  '/Dc/0/Power': watts('Power', 1),
  '/Dc/In/V': volts('Input voltage', 6),
  '/Dc/In/I': amps('Input current'),
  '/Dc/In/P': watts('Input power', 9),
};

export const alternator = {
  ...shunt,
  ...batteryHistory,
  ...dcdc,
  '/Speed': rpm('Alternator speed', 10),
  '/Engine/Speed': rpm('Engine speed', 11),
  '/FieldDrive': percent('Field drive', 12),
  '/Soc': percent('State of charge'),
  '/History/EnergyOut': kilowattHours('Energy produced'),
  '/ErrorCode': errorCode(ALTERNATOR_ERRORS)('Error'),
};

export const charger = {
  ...dcTerminals,
  ...chargerStatus,
  ...each([1, 2], n => ({
    [`/Dc/${n}/Voltage`]: volts(`Output ${n + 1} voltage`, 10 + n),
    [`/Dc/${n}/Current`]: amps(`Output ${n + 1} current`, 10 + n),
  })),
  '/Ac/In/L1/P': watts('AC input power', 6),
  '/Ac/In/L1/I': amps('AC input current', 8),
  '/Ac/In/CurrentLimit': amps('AC input current limit'),
};
