import { round, wrap } from '../numbers';
import { device, quietAlarms, swinging } from './device';
import { isOn, runsBefore, totalHours } from './schedule';

export const FLUID = { fresh: 1, waste: 2, black: 5, diesel: 7, lpg: 8 };
export const PLACE = { fridge: 1, room: 3, freezer: 6 };

const BILGE_PUMP = { type: 3, off: 2, on: 3 };
const TANK_RANGE = 65;
const METRES_PER_DEGREE = 111_320;

/**
 * Over `days`, a supply falls from 95 to 30 % and a holding tank rises from 5
 * to 70 %. Then its owner sees to it.
 */
export function tank({ fluid, litres, level, days, ...identity }) {
  const isHolding = fluid === FLUID.waste || fluid === FLUID.black;
  const lowest = isHolding ? 5 : 30;
  const perHour = (isHolding ? TANK_RANGE : -TANK_RANGE) / (days * 24);
  const levelOf = ({ elapsed }) =>
    round(lowest + wrap(level - lowest + perHour * elapsed, TANK_RANGE));
  return device(
    'tank',
    { product: 'Tank sensor', ...identity },
    {
      Level: levelOf,
      Remaining: moment => round((levelOf(moment) / 100) * (litres / 1000), 4),
      Capacity: Math.fround(litres / 1000),
      FluidType: fluid,
      Status: 0,
      ...quietAlarms('Low/State', 'High/State'),
      'Alarms/Low/Enable': Number(!isHolding),
      'Alarms/Low/Active': 10,
      'Alarms/High/Enable': Number(isHolding),
      'Alarms/High/Active': 90,
    },
  );
}

/** A room follows the day, and a fridge or freezer its compressor. */
export function thermometer({ place, celsius, ...identity }) {
  const isRoom = place === PLACE.room;
  return device(
    'temperature',
    { product: 'RuuviTag', ...identity },
    {
      Temperature: isRoom ? swinging(celsius, 3) : swinging(celsius, 1, 0.75),
      ...(isRoom && { Humidity: swinging(52, -8) }),
      BatteryVoltage: 2.95,
      TemperatureType: place,
      Status: 0,
    },
  );
}

/** Goes round a circle of `radius` metres at `speed` while the engine runs. */
export function gps({ instance, home, engine, speed, radius }) {
  const angleOf = ({ clock, elapsed }) => {
    const hours =
      totalHours(engine, clock) - totalHours(engine, clock - elapsed);
    return (hours * 3600 * speed) / radius;
  };
  const north = radius / METRES_PER_DEGREE;
  const east = north / Math.cos((home.latitude * Math.PI) / 180);
  return device(
    'gps',
    { instance, product: 'USB GPS' },
    {
      'Position/Latitude': moment =>
        round(home.latitude + north * Math.sin(angleOf(moment)), 6),
      'Position/Longitude': moment =>
        round(home.longitude + east * (1 - Math.cos(angleOf(moment))), 6),
      Course: moment =>
        Math.floor(wrap((angleOf(moment) * 180) / Math.PI, 360)),
      Speed: ({ isEngineOn }) => (isEngineOn ? speed : 0),
      Altitude: home.altitude,
      Fix: 1,
      NrOfSatellites: 11,
    },
  );
}

export const bilgePump = ({ schedule, ...identity }) =>
  device(
    'digitalinput',
    { product: 'Bilge pump', ...identity },
    {
      Type: BILGE_PUMP.type,
      State: ({ clock }) =>
        isOn(schedule, clock) ? BILGE_PUMP.on : BILGE_PUMP.off,
      Count: ({ clock }) => wrap(runsBefore(schedule, clock), 10_000),
      Alarm: 0,
    },
  );

export const weatherStation = identity =>
  device('meteo', identity, {
    Irradiance: ({ sun }) => round(sun * 1000),
    WindSpeed: swinging(3.5, 2.5, 7),
    ExternalTemperature: swinging(14, 6),
    ...quietAlarms('LowBattery'),
  });
