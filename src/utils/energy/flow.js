import { ownName } from '../deviceName';
import { devicesOf, INVERTERS } from '../suggest/system';
import { addUp, bestOf, measure, negated, weakestOf } from './amounts';

// What the owner told the gateway that an AC input is wired to.
const SUPPLY_NAMES = { 1: 'Grid', 2: 'Generator', 3: 'Shore' };
const DC_DC_PRODUCT = /orion|dc.dc|buck/i;

/**
 * The picture of an installation: `{sources, battery, loads}`. A source or load
 * is an amount in watts with an `id` and a `label`, and is listed only if the
 * installation has it. `readings` holds the plan's readings by id.
 */
export function readFlow(plan, readings, isLive) {
  const measured = Object.fromEntries(
    Object.entries(plan.terms).map(([name, terms]) => [
      name,
      measure(terms, readings, isLive),
    ]),
  );
  const power = bestOf(measured.batteryPower, measured.batteryVoltAmps);
  const sources = [
    solarOf(measured, plan),
    alternatorOf(measured, plan),
    ...suppliesOf(measured, plan),
    part('charger', 'Charger', measured.charger, owns(plan, 'charger')),
    otherSourceOf(measured, plan),
  ].filter(Boolean);
  const loads = [
    dcLoadsOf(measured, plan, { sources, power }),
    part('acLoads', 'AC loads', measured.acLoads, owns(plan, ...INVERTERS)),
  ].filter(Boolean);
  return { sources, battery: batteryOf(measured, power), loads };
}

const owns = (plan, ...services) => devicesOf(plan, ...services).length > 0;

function part(id, label, amount, isInstalled) {
  return isInstalled || amount.value !== null ? { id, label, ...amount } : null;
}

function batteryOf({ charge, volts }, power) {
  const known = [charge, volts, power].filter(({ value }) => value !== null);
  return {
    ...weakestOf(known.length > 0 ? known : [charge]),
    charge: charge.value,
    volts: volts.value,
    watts: power.value,
  };
}

function solarOf({ dcSolar, acSolar }, plan) {
  const isInstalled = owns(plan, 'solarcharger', 'pvinverter');
  return part('solar', 'Solar', addUp([dcSolar, acSolar]), isInstalled);
}

function alternatorOf({ alternator, ownAlternator }, plan) {
  const devices = devicesOf(plan, 'alternator');
  const isInstalled = devices.length > 0;
  const isDcDc = ({ productName }) => DC_DC_PRODUCT.test(productName ?? '');
  return part(
    'alternator',
    isInstalled && devices.every(isDcDc) ? 'DC-DC' : 'Alternator',
    bestOf(alternator, ownAlternator),
    isInstalled,
  );
}

function suppliesOf(measured, plan) {
  const { activeSupply, firstSupply, secondSupply } = measured;
  const wired = [activeSupply, firstSupply, secondSupply].map(
    ({ value }) => SUPPLY_NAMES[value],
  );
  const hasMeter = owns(plan, 'grid');
  const mains = wired.find(name => name === 'Shore' || name === 'Grid');
  const shore = part(
    'shore',
    mains ?? (hasMeter ? 'Grid' : 'Shore'),
    measured.shore,
    hasMeter || Boolean(mains),
  );
  const generator = part(
    'generator',
    'Generator',
    addUp([measured.acGenerator, measured.dcGenerator]),
    owns(plan, 'genset', 'dcgenset', 'generator') ||
      wired.includes('Generator'),
  );
  return [measured.acInput.isNone ? shore : inputOf(measured), generator];
}

// An inverter's input carries the generator's power too, which has its own part.
function inputOf({ acInput, acGenerator, activeSupply }) {
  if (acGenerator.isNone) {
    const isShore = SUPPLY_NAMES[activeSupply.value] === 'Shore';
    return part('shore', isShore ? 'Shore' : 'AC input', acInput, true);
  }
  const both = addUp([acInput, acGenerator]);
  const amount =
    acGenerator.value > 0 ? { ...both, value: null, isNone: true } : both;
  return part('shore', 'Shore', amount, true);
}

function otherSourceOf({ dcSource, fuelCell }, plan) {
  const devices = devicesOf(plan, 'dcsource', 'fuelcell');
  const amount = addUp([dcSource, fuelCell]);
  if (devices.length === 0) {
    return null;
  }
  if (devices.every(device => /\bwind/i.test(ownName(device)))) {
    return part('wind', 'Wind', amount, true);
  }
  const label = owns(plan, 'dcsource') ? 'Other DC' : 'Fuel cell';
  return part('other', label, amount, true);
}

function dcLoadsOf(measured, plan, { sources, power }) {
  const { dcLoads, dcSource, dcGenerator, meteredLoads } = measured;
  if (owns(plan, 'dcsystem')) {
    return part('dcLoads', 'DC loads', dcLoads, true);
  }
  if (!dcLoads.isNone) {
    // Without a meter the gateway works the loads out, and overlooks these
    // sources. They have their own parts, so they must not also lower the loads.
    const whole = addUp([dcLoads, dcSource, dcGenerator]);
    return part('dcLoads', 'DC loads', whole, dcLoads.value !== null);
  }
  if (!power.isNone && !plan.isSummaryOnly && !owns(plan, ...INVERTERS)) {
    const rest = addUp([...sources, negated(power)]);
    return part('dcLoads', 'DC loads', { ...rest, isEstimate: true }, true);
  }
  return part('dcLoads', 'Metered DC', meteredLoads, !meteredLoads.isNone);
}
