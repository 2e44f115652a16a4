/**
 * The portal's label and number for each service. Those numbered from 900 have
 * not been seen in a real reply: their labels and numbers are guesses.
 */
export const DEVICE_TYPES = {
  gps: { name: 'Gateway', id: 0 },
  platform: { name: 'Gateway', id: 0 },
  settings: { name: 'Gateway', id: 0 },
  vebus: { name: 'VE.Bus System', id: 1 },
  battery: { name: 'Battery Monitor', id: 2 },
  solarcharger: { name: 'Solar Charger', id: 4 },
  tank: { name: 'Tank', id: 5 },
  system: { name: 'System overview', id: 6 },
  temperature: { name: 'Temperature sensor', id: 17 },
  inverter: { name: 'Inverter', id: 900 },
  alternator: { name: 'Alternator', id: 901 },
  digitalinput: { name: 'Digital input', id: 902 },
  generator: { name: 'Generator start/stop', id: 903 },
  meteo: { name: 'Meteorological sensor', id: 904 },
};
