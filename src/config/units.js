/**
 * Units that convert, in the order a picker offers them.
 * `(value - zero) * size` is the same amount in the quantity's unit of size 1.
 */
export const UNITS = new Map([
  ['°C', { quantity: 'temperature', size: 1, decimals: 1 }],
  ['°F', { quantity: 'temperature', size: 5 / 9, zero: 32, decimals: 1 }],
  ['L', { quantity: 'volume', size: 1, decimals: 0 }],
  ['US gal', { quantity: 'volume', size: 3.785411784, decimals: 1 }],
  ['imp gal', { quantity: 'volume', size: 4.54609, decimals: 1 }],
  ['m³', { quantity: 'volume', size: 1000, decimals: 3 }],
  ['km/h', { quantity: 'speed', size: 1, decimals: 1 }],
  ['mph', { quantity: 'speed', size: 1.609344, decimals: 1 }],
  ['kn', { quantity: 'speed', size: 1.852, decimals: 1 }],
  ['m/s', { quantity: 'speed', size: 3.6, decimals: 1 }],
  ['W', { quantity: 'power', size: 1, decimals: 0 }],
  ['kW', { quantity: 'power', size: 1000, decimals: 2 }],
  ['Wh', { quantity: 'energy', size: 1, decimals: 0 }],
  ['kWh', { quantity: 'energy', size: 1000, decimals: 2 }],
  ['V', { quantity: 'voltage', size: 1000, decimals: 2 }],
  ['mV', { quantity: 'voltage', size: 1, decimals: 0 }],
  ['A', { quantity: 'current', size: 1000, decimals: 1 }],
  ['mA', { quantity: 'current', size: 1, decimals: 0 }],
  ['m', { quantity: 'length', size: 1, decimals: 0 }],
  ['ft', { quantity: 'length', size: 0.3048, decimals: 0 }],
  ['hPa', { quantity: 'pressure', size: 1, decimals: 0 }],
  ['kPa', { quantity: 'pressure', size: 10, decimals: 1 }],
  ['bar', { quantity: 'pressure', size: 1000, decimals: 2 }],
  ['psi', { quantity: 'pressure', size: 68.94757293, decimals: 1 }],
  ['s', { quantity: 'duration', size: 1, decimals: 0 }],
  ['min', { quantity: 'duration', size: 60, decimals: 0 }],
  ['h', { quantity: 'duration', size: 3600, decimals: 1 }],
]);

/** A duration panel's range and thresholds are always typed in this unit. */
export const DURATION_PANEL_UNIT = 'h';

export const DEFAULT_UNITS = { temperature: '°C', volume: 'L', speed: 'km/h' };

/** The broker's unit for the quantities that the portal may report in another. */
export const BROKER_UNITS = {
  temperature: '°C',
  volume: 'm³',
  speed: 'm/s',
  duration: 's',
};

/**
 * Other ways to write a unit, in lower case. A bare "gal" is missing on
 * purpose: it could be either gallon.
 */
export const UNIT_SPELLINGS = {
  '°C': ['c', 'ºc', '&deg;c'],
  '°F': ['f', 'ºf', '&deg;f'],
  '°': ['deg', 'degrees', 'lat', 'lng'],
  '%': ['%%', '%rh'],
  L: ['litres', 'liters'],
  'm³': ['m3'],
  'km/h': ['kmh', 'kph'],
  kn: ['kt', 'kts', 'knots'],
  s: ['sec', 'seconds'],
  min: ['minutes'],
  h: ['hrs', 'hours'],
  'W/m²': ['w/m2', 'w/m^2'],
  Ah: ['ah'],
  Hz: ['hz'],
  rpm: ['rpm'],
};
