import { chance, MINUTE, round, SECOND } from '../numbers';
import { device, quietAlarms } from './device';

const PORTAL_ID = '02dd00430001';
/** As on a real boat: 19 changes a second among 900 topics. */
const CHANGES_PER_READING_PER_SECOND = 19 / 900;
const DAYS_OF_HISTORY = 20;

const SOLAR_HISTORY = Object.fromEntries(
  Array.from({ length: DAYS_OF_HISTORY }).flatMap((_, day) => [
    [`History/Daily/${day}/Yield`, round(1 + chance(1, day), 2)],
    [`History/Daily/${day}/MaxPower`, round(300 + 100 * chance(2, day))],
  ]),
);

/** A pair of numbers is the range of a reading that moves. */
const DEVICE_KINDS = [
  {
    service: 'battery',
    product: 'SmartShunt',
    paths: {
      Soc: [60, 95],
      'Dc/0/Voltage': [12.6, 13.8],
      'Dc/0/Current': [-20, 30],
      'Dc/0/Power': [-260, 400],
      TimeToGo: [40_000, 400_000],
      ...quietAlarms('LowVoltage', 'HighVoltage', 'LowSoc'),
    },
  },
  {
    service: 'solarcharger',
    product: 'SmartSolar',
    paths: {
      'Yield/Power': [120, 380],
      'Pv/V': [34, 42],
      'Dc/0/Current': [9, 28],
      State: 3,
      ErrorCode: 0,
      ...SOLAR_HISTORY,
    },
  },
  {
    service: 'tank',
    product: 'Tank sensor',
    paths: { Level: [40, 80], Capacity: 0.2, FluidType: 1, Status: 0 },
  },
  {
    service: 'temperature',
    product: 'RuuviTag',
    paths: { Temperature: [16, 24], Humidity: [40, 60], TemperatureType: 3 },
  },
];

function listReadings(count) {
  const entries = [['system/0/Serial', PORTAL_ID]];
  for (let instance = 1; entries.length < count; instance += 1) {
    for (const { service, product, paths } of DEVICE_KINDS) {
      const identity = { instance, product, name: `${product} ${instance}` };
      entries.push(...Object.entries(device(service, identity, paths)));
    }
  }
  return entries.slice(0, count);
}

/** Takes a new value in its range every `period` seconds, on its own beat. */
function changing([low, high], period, seed) {
  const beat = chance(seed, -1);
  return second => {
    const turn = Math.floor(second / period + beat);
    return round(low + (high - low) * chance(seed, turn), 2);
  };
}

/**
 * An installation of exactly `readings` topics, for benchmarks: battery/1,
 * solarcharger/1, tank/1, temperature/1, then battery/2 and so on.
 */
export function largeInstallation({ readings, seed = 1 }) {
  const entries = listReadings(readings);
  const movingCount = entries.filter(([, each]) => Array.isArray(each)).length;
  const period = movingCount / (readings * CHANGES_PER_READING_PER_SECOND);
  return {
    siteId: 430001,
    portalId: PORTAL_ID,
    name: `${readings} readings`,
    timezone: 'UTC',
    loggingInterval: MINUTE,
    readings: Object.fromEntries(
      entries.map(([id, value], index) => [
        id,
        Array.isArray(value)
          ? changing(value, period, index + chance(seed, index))
          : value,
      ]),
    ),
    momentAt: time => time / SECOND,
    stillMoment: 0,
  };
}
