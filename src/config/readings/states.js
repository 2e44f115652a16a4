export const CHARGER_STATES = {
  0: 'Off',
  1: 'Low power',
  2: 'Fault',
  3: 'Bulk',
  4: 'Absorption',
  5: 'Float',
  6: 'Storage',
  7: 'Equalise',
  8: 'Pass-through',
  9: 'Inverting',
  10: 'Assisting',
  11: 'Power supply',
  244: 'Sustain',
  245: 'Starting up',
  246: 'Repeated absorption',
  247: 'Auto equalise',
  248: 'Battery safe',
  249: 'Load detect',
  250: 'Blocked',
  251: 'Test',
  252: 'External control',
};

export const CHARGER_MODES = { 0: 'Off', 1: 'On', 4: 'Off' };

export const OFF_REASONS = {
  0: 'None',
  1: 'No input power',
  2: 'Power switch off',
  4: 'Switched off in settings',
  8: 'Remote input',
  16: 'Protection active',
  32: 'Out of credit',
  64: 'Stopped by BMS',
  128: 'Engine stopped',
  256: 'Checking input voltage',
};

export const GENERATOR_REASONS = {
  0: 'Stopped',
  1: 'Manual',
  2: 'Test run',
  3: 'Lost communication',
  4: 'State of charge',
  5: 'AC load',
  6: 'Battery current',
  7: 'Battery voltage',
  8: 'Inverter temperature',
  9: 'Inverter overload',
  10: 'Stop on AC 1',
};

export const FLUID_TYPES = {
  0: 'Fuel',
  1: 'Fresh water',
  2: 'Waste water',
  3: 'Live well',
  4: 'Oil',
  5: 'Black water',
  6: 'Petrol',
  7: 'Diesel',
  8: 'LPG',
  9: 'LNG',
  10: 'Hydraulic oil',
  11: 'Raw water',
};

export const TEMPERATURE_TYPES = {
  0: 'Battery',
  1: 'Fridge',
  2: 'Generic',
  3: 'Room',
  4: 'Outdoor',
  5: 'Water heater',
  6: 'Freezer',
};

export const INPUT_TYPES = {
  2: 'Door',
  3: 'Bilge pump',
  4: 'Bilge alarm',
  5: 'Burglar alarm',
  6: 'Smoke alarm',
  7: 'Fire alarm',
  8: 'CO2 alarm',
  9: 'Generator',
};
