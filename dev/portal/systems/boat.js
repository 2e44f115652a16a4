import { MINUTE } from '../numbers';
import { houseMonitor, starterMonitor } from './batteries';
import { buildSystem } from './buildSystem';
import { alternator, inverterCharger, solarCharger } from './chargers';
import { bilgePump, FLUID, gps, PLACE, tank, thermometer } from './sensors';

const engine = { every: 48, from: 14, hours: 1.5, watts: 1400 };

/** A 24 V yacht at anchor, which spends every fourth night on shore power. */
export const BOAT = buildSystem({
  siteId: 410002,
  portalId: '02bb00410002',
  name: 'Sailing boat',
  timezone: 'Europe/London',
  utcOffset: 0,
  loggingInterval: MINUTE,
  plant: {
    seed: 20,
    volts: 25.6,
    amphours: 400,
    solarWatts: 760,
    engine,
    acInput: { source: 'shore', every: 96, from: 16, hours: 17, watts: 1800 },
    dcLoads: {
      base: 60,
      extras: [
        { every: 0.75, from: 0, hours: 0.25, watts: 90 },
        { every: 24, from: 18, hours: 5, watts: 70 },
      ],
    },
    acLoads: {
      base: 25,
      extras: [
        { every: 24, from: 7.5, hours: 0.25, watts: 1200 },
        { every: 24, from: 18.5, hours: 0.5, watts: 1100 },
      ],
    },
  },
  still: {
    soc: 76,
    solar: 380,
    acIn: 620,
    dcLoad: 140,
    acLoad: 210,
    yieldToday: 1.15,
    yieldYesterday: 3.1,
  },
  devices: [
    houseMonitor({
      instance: 279,
      product: 'SmartShunt 500A/50mV',
      name: 'House',
    }),
    starterMonitor({
      instance: 280,
      product: 'BMV-712 Smart',
      name: 'Starter',
    }),
    inverterCharger({
      instance: 276,
      product: 'MultiPlus 24/3000/70-16',
      currentLimit: 16,
    }),
    solarCharger({
      instance: 278,
      product: 'SmartSolar MPPT 150/35',
      name: 'Arch solar',
      panelVolts: 76,
    }),
    alternator({ instance: 0, product: 'Wakespeed WS500', name: 'Alternator' }),
    tank({
      instance: 20,
      fluid: FLUID.diesel,
      litres: 240,
      level: 72,
      days: 40,
    }),
    tank({ instance: 21, fluid: FLUID.fresh, litres: 400, level: 61, days: 8 }),
    tank({
      instance: 22,
      name: 'Holding tank',
      fluid: FLUID.black,
      litres: 75,
      level: 24,
      days: 4,
    }),
    thermometer({
      instance: 24,
      name: 'Fridge',
      place: PLACE.fridge,
      celsius: 3.8,
    }),
    thermometer({
      instance: 25,
      name: 'Freezer',
      place: PLACE.freezer,
      celsius: -18.5,
    }),
    bilgePump({ instance: 3, schedule: { every: 12, from: 3, hours: 0.02 } }),
    gps({
      instance: 93,
      home: { latitude: 50.12871, longitude: -5.04316, altitude: 2 },
      engine,
      speed: 2.8,
      radius: 900,
    }),
  ],
});
