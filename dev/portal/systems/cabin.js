import { MINUTE } from '../numbers';
import { managedBattery } from './batteries';
import { buildSystem } from './buildSystem';
import { generator, inverterCharger, solarCharger } from './chargers';
import { weatherStation } from './sensors';

const schedule = { every: 96, from: 17, hours: 3 };

/** A 48 V off-grid cabin that logs every 15 minutes, and has had two alarms. */
export const CABIN = buildSystem({
  siteId: 410003,
  portalId: '02cc00410003',
  name: 'Forest cabin',
  timezone: 'America/Denver',
  utcOffset: -7,
  loggingInterval: 15 * MINUTE,
  plant: {
    seed: 30,
    volts: 51.2,
    amphours: 300,
    solarWatts: 2400,
    acInput: { source: 'generator', watts: 3200, ...schedule },
    dcLoads: { base: 25, extras: [] },
    acLoads: {
      base: 150,
      extras: [
        { every: 1.25, from: 0, hours: 0.5, watts: 110 },
        { every: 24, from: 7, hours: 0.5, watts: 1500 },
        { every: 24, from: 17.5, hours: 5, watts: 340 },
      ],
    },
  },
  still: {
    soc: 88,
    solar: 1500,
    acIn: 0,
    dcLoad: 25,
    acLoad: 420,
    yieldToday: 3.5,
    yieldYesterday: 8.4,
  },
  devices: [
    managedBattery({
      instance: 512,
      product: 'Lynx Smart BMS 500',
      name: 'Battery bank',
    }),
    solarCharger({
      instance: 278,
      product: 'SmartSolar MPPT 250/60',
      name: 'Roof array',
      share: 0.6,
      panelVolts: 160,
    }),
    solarCharger({
      instance: 279,
      product: 'SmartSolar MPPT 150/35',
      name: 'Shed array',
      share: 0.4,
      panelVolts: 110,
    }),
    inverterCharger({
      instance: 276,
      product: 'MultiPlus-II 48/5000/70-50',
      currentLimit: 20,
    }),
    generator({ instance: 0, product: 'Generator start/stop', schedule }),
    weatherStation({
      instance: 40,
      product: 'Irradiance sensor',
      name: 'Weather mast',
    }),
  ],
  pastAlarms: [
    {
      daysAgo: 11.4,
      minutes: 95,
      description: 'Low voltage alarm',
      device: 'Battery Monitor',
      customName: 'Battery bank',
      instance: 512,
      idDataAttribute: 119,
      nameEnum: 'Alarm',
    },
    {
      daysAgo: 2.9,
      minutes: 2,
      description: 'Overload',
      device: 'VE.Bus System',
      instance: 276,
      idDataAttribute: 44,
      nameEnum: 'Warning',
    },
  ],
});
