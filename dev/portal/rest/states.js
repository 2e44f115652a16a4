// The portal's words for enumerated values. An array counts from 0.

export const ALARM = ['No alarm', 'Warning', 'Alarm'];

export const ERROR = {
  0: 'No error',
  2: 'Battery voltage too high',
  17: 'Charger temperature too high',
};

export const CHARGER = {
  0: 'Off',
  1: 'Low power',
  2: 'Fault',
  3: 'Bulk',
  4: 'Absorption',
  5: 'Float',
  6: 'Storage',
  7: 'Equalize',
  8: 'Passthru',
  9: 'Inverting',
  10: 'Power assist',
  11: 'Power supply',
  252: 'External control',
};

export const SYSTEM = { ...CHARGER, 256: 'Discharging', 257: 'Sustain' };

export const SWITCH = {
  1: 'Charger only',
  2: 'Inverter only',
  3: 'On',
  4: 'Off',
};

export const TRACKER = ['Off', 'Voltage or current limited', 'MPPT active'];

export const BATTERY = ['Idle', 'Charging', 'Discharging'];

export const BMS = { 9: 'Running', 10: 'Error', 12: 'Shutdown', 14: 'Standby' };

export const AC_INPUT = {
  0: 'AC input 1',
  1: 'AC input 2',
  240: 'Disconnected',
};

export const AC_SOURCE = {
  0: 'Not available',
  1: 'Grid',
  2: 'Generator',
  3: 'Shore power',
  240: 'Not connected',
};

export const FLUID = [
  'Fuel',
  'Fresh water',
  'Waste water',
  'Live well',
  'Oil',
  'Black water',
  'Gasoline',
  'Diesel',
  'LPG',
  'LNG',
  'Hydraulic oil',
  'Raw water',
];

export const SENSOR = [
  'Ok',
  'Disconnected',
  'Short circuited',
  'Reversed',
  'Unknown',
];

export const PLACE = [
  'Battery',
  'Fridge',
  'Generic',
  'Room',
  'Outdoor',
  'Water heater',
  'Freezer',
];

export const INPUT_TYPE = { 2: 'Door', 3: 'Bilge pump', 4: 'Bilge alarm' };

export const INPUT = [
  'Low',
  'High',
  'Off',
  'On',
  'No',
  'Yes',
  'Open',
  'Closed',
  'Ok',
  'Alarm',
  'Running',
  'Stopped',
];

export const RUN_REASON = [
  'Stopped',
  'Manual',
  'Test run',
  'Loss of communication',
  'SOC',
];

export const PORTAL_MODE = ['Off', 'Read-only', 'Full'];
