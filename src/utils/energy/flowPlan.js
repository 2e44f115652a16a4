import { hasReading } from '../catalog';
import { onEachPhase, SYSTEM } from '../readingId';
import { mainBattery } from '../suggest/mainBattery';
import { devicesOf, INVERTERS } from '../suggest/system';
import { acPower, dcPower, optionalTerms, solarPower, term } from './terms';

const AC_SOLAR = ['/Ac/PvOnOutput', '/Ac/PvOnGrid', '/Ac/PvOnGenset'];

/**
 * Which readings make the picture of an installation. `terms` has a list for
 * each thing measured. The gateway's own sums come first, and the devices'
 * readings stand in where it has none.
 */
export function planFlow(catalog) {
  const terms = {
    ...batteryTerms(catalog),
    ...dcTerms(catalog),
    ...acTerms(catalog),
  };
  const allTerms = Object.values(terms).flat();
  return {
    terms,
    readingIds: [...new Set(allTerms.flatMap(({ ids }) => ids))],
    devices: catalog.devices,
    // The portal's summary leaves out whole devices, and all power.
    isSummaryOnly: Object.values(catalog.readings).every(({ sources }) =>
      sources.every(source => source === 'summary'),
    ),
  };
}

const ofSystem = (catalog, ...paths) =>
  optionalTerms(
    catalog,
    paths.map(path => SYSTEM + path),
  );

const firstOf = (...sums) => sums.find(terms => terms.length > 0) ?? [];

function batteryTerms(catalog) {
  const systemRoot = `${SYSTEM}/Dc/Battery`;
  const monitor =
    !hasReading(catalog, `${systemRoot}/Soc`) && monitorOf(catalog);
  const root = monitor ? `${monitor.id}/Dc/0` : systemRoot;
  const voltAmps = [`${root}/Voltage`, `${root}/Current`];
  return {
    charge: optionalTerms(catalog, [`${monitor ? monitor.id : root}/Soc`]),
    volts: optionalTerms(catalog, [`${root}/Voltage`]),
    batteryPower: optionalTerms(catalog, [`${root}/Power`]),
    batteryVoltAmps: voltAmps.every(id => hasReading(catalog, id))
      ? [term(catalog, ...voltAmps)]
      : [],
  };
}

// No value is known yet, so each monitor that lists a charge counts as having one.
function monitorOf(catalog) {
  const charges = devicesOf(catalog, 'battery')
    .map(({ id }) => [`${id}/Soc`, 0])
    .filter(([id]) => hasReading(catalog, id));
  return mainBattery({ ...catalog, values: Object.fromEntries(charges) });
}

function dcTerms(catalog) {
  const own = (powerOf, ...services) =>
    devicesOf(catalog, ...services).map(device => powerOf(catalog, device));
  const builtInTrackers = devicesOf(catalog, 'multi', 'inverter').map(
    ({ id }) => `${id}/Yield/Power`,
  );
  return {
    dcSolar: firstOf(ofSystem(catalog, '/Dc/Pv/Power'), [
      ...own(solarPower, 'solarcharger'),
      ...optionalTerms(catalog, builtInTrackers),
    ]),
    // Both are kept, because a poll may bring only the devices' own.
    alternator: ofSystem(catalog, '/Dc/Alternator/Power'),
    ownAlternator: own(dcPower, 'alternator'),
    charger: firstOf(
      ofSystem(catalog, '/Dc/Charger/Power'),
      own(dcPower, 'charger'),
    ),
    dcGenerator: own(dcPower, 'dcgenset'),
    fuelCell: own(dcPower, 'fuelcell'),
    dcSource: own(dcPower, 'dcsource'),
    dcLoads: firstOf(
      ofSystem(catalog, '/Dc/System/Power'),
      own(dcPower, 'dcsystem'),
    ),
    // A DC-DC charger that feeds this battery is an `alternator`. A `dcdc` draws on it.
    meteredLoads: own(dcPower, 'dcload', 'dcdc', 'motordrive'),
  };
}

function acTerms(catalog) {
  const phases = (...roots) =>
    ofSystem(catalog, ...roots.flatMap(root => onEachPhase(root, 'Power')));
  const own = (port, leaf, ...services) =>
    devicesOf(catalog, ...services).flatMap(({ id }) =>
      acPower(catalog, id + port, leaf),
    );
  const meters = service => own('/Ac', 'Power', service);
  const multiInputs = devicesOf(catalog, 'multi').flatMap(({ id }) =>
    [1, 2].flatMap(input => onEachPhase(`${id}/Ac/In/${input}`, 'P')),
  );
  const inputs = [
    ...own('/Ac/ActiveIn', 'P', 'vebus'),
    ...optionalTerms(catalog, multiInputs),
  ];
  const hasInput = inputs.some(({ ids }) => hasReading(catalog, ids[0]));

  const acSolar = meters('pvinverter');
  const shore = firstOf(phases('/Ac/Grid'), meters('grid'));
  const isInputCounted = shore.length + phases('/Ac/Genset').length > 0;
  return {
    acSolar: acSolar.length > 0 ? firstOf(phases(...AC_SOLAR), acSolar) : [],
    shore,
    acGenerator: firstOf(phases('/Ac/Genset'), meters('genset')),
    acInput: isInputCounted
      ? []
      : firstOf(phases('/Ac/ActiveIn'), hasInput ? inputs : []),
    acLoads: firstOf(
      phases('/Ac/Consumption'),
      own('/Ac/Out', 'P', ...INVERTERS),
    ),
    activeSupply: ofSystem(catalog, '/Ac/ActiveIn/Source'),
    firstSupply: ofSystem(catalog, '/Ac/In/0/Source'),
    secondSupply: ofSystem(catalog, '/Ac/In/1/Source'),
  };
}
