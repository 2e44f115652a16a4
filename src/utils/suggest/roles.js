/**
 * What a tank, sensor or battery is for. The owner's name outranks the type
 * setting, which often stays at its default: a "Grey water" tank set to fresh
 * water, an "Outside" sensor set to fridge.
 */

const WASTE_NAME = /\b(black|gr[ae]y|waste|holding|sewage|toilet)/i;
const WATER_NAME = /\b(fresh|drinking|potable)/i;
const FUEL_NAME = /\b(fuel|diesel|petrol|gas|lpg|propane)/i;
const WASTE_FLUIDS = [2, 5];
const WATER_FLUIDS = [1, 3, 11];
const FUEL_FLUIDS = [0, 4, 6, 7, 8, 9, 10];

const FREEZER_NAME = /freezer/i;
const FRIDGE_NAME = /fridge|refrigerat|cool ?box/i;
const WARM_PART_NAME = /\b(compressor|condenser|vent)\b/i;
const PLACE_NAME =
  /\b(outside|outdoors?|inside|indoors?|cabin|saloo?n|\w*room|engine|water|battery)\b/i;
const COLD_SENSOR_TYPES = { 1: 'fridge', 6: 'freezer' };

const HOUSE_NAME = /\b(house|main|service|leisure|domestic)/i;
const STARTER_NAME = /\b(start|engine|crank|thruster|bow|windlass)/i;

function roleByName({ customName }, patterns) {
  return Object.keys(patterns).find(role =>
    patterns[role].test(customName ?? ''),
  );
}

/** 'waste', 'water', 'fuel' or 'other'. */
export function tankRole(device) {
  const fluids = {
    waste: WASTE_FLUIDS,
    water: WATER_FLUIDS,
    fuel: FUEL_FLUIDS,
  };
  return (
    roleByName(device, {
      waste: WASTE_NAME,
      water: WATER_NAME,
      fuel: FUEL_NAME,
    }) ??
    Object.keys(fluids).find(role => fluids[role].includes(device.kind)) ??
    'other'
  );
}

/** 'fridge', 'freezer' or 'other'. */
export function sensorRole(device) {
  return (
    roleByName(device, {
      other: WARM_PART_NAME,
      fridge: FRIDGE_NAME,
      freezer: FREEZER_NAME,
    }) ??
    roleByName(device, { other: PLACE_NAME }) ??
    COLD_SENSOR_TYPES[device.kind] ??
    'other'
  );
}

/** 'house', 'starter' or 'other'. */
export function batteryRole(device) {
  return (
    roleByName(device, { starter: STARTER_NAME, house: HOUSE_NAME }) ?? 'other'
  );
}
