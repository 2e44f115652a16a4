import { COLOURS } from '../../config/panelColours';
import { sensorRole, tankRole } from './roles';
import { numberAt } from './system';

const RUNS_OUT = { warnLow: 25, critLow: 10 };
const FILLS_UP = { warnHigh: 75, critHigh: 90 };

const TANKS = {
  water: { colour: COLOURS.Sky, limits: RUNS_OUT },
  fuel: { colour: COLOURS.Lime, limits: RUNS_OUT },
  waste: { colour: COLOURS.Orchid, limits: FILLS_UP },
  other: { colour: COLOURS.Sky, limits: {} },
};

const COLD_STORES = {
  fridge: { min: -5, max: 15, warnHigh: 8, critHigh: 12 },
  freezer: { min: -30, max: 0, warnHigh: -12, critHigh: -6 },
};

export function tankLevel({ device }) {
  const { colour, limits } = TANKS[tankRole(device)];
  return { kind: 'gaugeBar', colour, min: 0, max: 100, ...limits };
}

function tankCapacity({ value, device, system }) {
  const level = numberAt(system, `${device.id}/Level`);
  return (
    numberAt(system, `${device.id}/Capacity`) ??
    (level > 0 ? (value * 100) / level : null)
  );
}

/** The level's limits, as shares of the capacity. */
export function tankVolume(context) {
  const capacity = tankCapacity(context);
  if (!(capacity > 0)) {
    return null;
  }
  const { colour, limits } = TANKS[tankRole(context.device)];
  const volumes = Object.entries(limits).map(([field, level]) => [
    field,
    (capacity * level) / 100,
  ]);
  return {
    kind: 'gaugeBar',
    colour,
    min: 0,
    max: capacity,
    ...Object.fromEntries(volumes),
  };
}

export function sensorTemperature({ device }) {
  const scale = COLD_STORES[sensorRole(device)];
  return scale
    ? { kind: 'gaugeBar', colour: COLOURS.Sky, ...scale }
    : { kind: 'gaugeBar' };
}
