import { MINUTE } from '../numbers';
import { houseMonitor } from './batteries';
import { buildSystem } from './buildSystem';
import { dcDcCharger, inverter, solarCharger } from './chargers';
import { FLUID, gps, PLACE, tank, thermometer } from './sensors';

const engine = { every: 72, from: 13, hours: 3, watts: 650 };

/** A 12 V camper that lives on solar, and drives on every third day. */
export const VAN = buildSystem({
  siteId: 410001,
  portalId: '02aa00410001',
  name: 'Camper van',
  timezone: 'Europe/Amsterdam',
  utcOffset: 1,
  loggingInterval: MINUTE,
  plant: {
    seed: 10,
    volts: 12.8,
    amphours: 280,
    solarWatts: 440,
    engine,
    dcLoads: {
      base: 22,
      extras: [
        { every: 0.75, from: 0, hours: 0.25, watts: 45 },
        { every: 24, from: 18, hours: 5, watts: 40 },
      ],
    },
    acLoads: {
      base: 6,
      extras: [
        { every: 24, from: 7.5, hours: 0.25, watts: 700 },
        { every: 24, from: 9, hours: 4, watts: 45 },
      ],
    },
  },
  still: {
    soc: 82,
    solar: 240,
    acIn: 0,
    dcLoad: 60,
    acLoad: 45,
    yieldToday: 0.64,
    yieldYesterday: 1.72,
  },
  devices: [
    houseMonitor({
      instance: 256,
      product: 'SmartShunt 500A/50mV',
      name: 'House',
      watchesStarter: true,
    }),
    solarCharger({
      instance: 258,
      product: 'SmartSolar MPPT 100/30',
      name: 'Roof solar',
      panelVolts: 40,
    }),
    dcDcCharger({ instance: 289, product: 'Orion XS 12/12-50A' }),
    inverter({ instance: 288, product: 'Phoenix Inverter 12V 1200VA' }),
    tank({ instance: 20, fluid: FLUID.fresh, litres: 100, level: 68, days: 5 }),
    tank({ instance: 21, fluid: FLUID.waste, litres: 80, level: 35, days: 5 }),
    tank({ instance: 22, fluid: FLUID.lpg, litres: 25, level: 56, days: 24 }),
    thermometer({
      instance: 24,
      name: 'Fridge',
      place: PLACE.fridge,
      celsius: 4.2,
    }),
    thermometer({
      instance: 25,
      name: 'Inside',
      place: PLACE.room,
      celsius: 20.5,
    }),
    gps({
      instance: 1,
      home: { latitude: 52.10234, longitude: 5.77412, altitude: 38 },
      engine,
      speed: 19,
      radius: 24_000,
    }),
  ],
});
