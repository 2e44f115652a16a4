import { onEachPhase, SYSTEM } from '../readingId';
import { mainBattery } from './mainBattery';
import { batteryClass } from './sizes';
import { INVERTERS, devicesOf, hasValue, numberAt } from './system';

/**
 * Each section picks `{wanted, spare}` reading ids, the most important first.
 * A spare one only fills a row. Ids without a value are dropped afterwards.
 */

const DC_SOURCES = [
  'alternator',
  'dcdc',
  'charger',
  'dcsource',
  'fuelcell',
  'dcgenset',
];

const idsOf = (devices, ...paths) =>
  devices.flatMap(({ id }) => paths.map(path => id + path));

/** Of several ways to show one thing, the first that has any value. */
function firstOf(system, ...choices) {
  return (
    choices
      .map(choice => [choice].flat().filter(id => hasValue(system, id)))
      .find(ids => ids.length > 0) ?? []
  );
}

const dcOutputs = (system, ...services) =>
  devicesOf(system, ...services).flatMap(({ id }) =>
    firstOf(system, `${id}/Dc/0/Power`, `${id}/Dc/0/Current`, `${id}/Dc/In/P`),
  );

const acPowers = (system, ...services) =>
  devicesOf(system, ...services).flatMap(({ id }) =>
    firstOf(system, `${id}/Ac/Power`, onEachPhase(`${id}/Ac`, 'Power')),
  );

const inverterPowers = (system, ...ports) =>
  idsOf(devicesOf(system, ...INVERTERS), ...ports).flatMap(port =>
    firstOf(system, `${port}/P`, onEachPhase(port, 'P')),
  );

function battery(system) {
  const main = mainBattery(system);
  const all = devicesOf(system, 'battery');
  const ofMain = (path, copy, ...lastResorts) =>
    firstOf(
      system,
      main ? main.id + path : [],
      `${SYSTEM}/Dc/Battery/${copy}`,
      ...lastResorts,
    );
  const chargers = devicesOf(system, ...INVERTERS, 'solarcharger');
  return {
    wanted: [
      ...ofMain('/Soc', 'Soc', ...idsOf(chargers, '/Soc')),
      ...ofMain(
        '/Dc/0/Voltage',
        'Voltage',
        ...idsOf(chargers, '/Dc/0/Voltage'),
      ),
      ...ofMain('/Dc/0/Power', 'Power'),
      ...ofMain('/Dc/0/Current', 'Current'),
      ...ofMain('/TimeToGo', 'TimeToGo'),
      ...idsOf(
        all.filter(device => device !== main),
        '/Soc',
        '/Dc/0/Voltage',
      ),
      // An input with no starter battery on it reads about 0 V.
      ...idsOf(all, '/Dc/1/Voltage').filter(id =>
        batteryClass(numberAt(system, id)),
      ),
      ...firstOf(
        system,
        dcOutputs(system, 'dcsystem'),
        `${SYSTEM}/Dc/System/Power`,
      ),
      ...dcOutputs(system, 'dcload', 'motordrive'),
    ],
    spare: [
      ...ofMain('/ConsumedAmphours', 'ConsumedAmphours'),
      `${SYSTEM}/Dc/Battery/State`,
    ],
  };
}

function solar(system) {
  const chargers = devicesOf(system, 'solarcharger', ...INVERTERS);
  const gatewaySums = ['PvOnOutput', 'PvOnGrid', 'PvOnGenset'].flatMap(side =>
    onEachPhase(`${SYSTEM}/Ac/${side}`, 'Power'),
  );
  return {
    wanted: [
      ...firstOf(
        system,
        idsOf(chargers, '/Yield/Power'),
        `${SYSTEM}/Dc/Pv/Power`,
      ),
      ...firstOf(system, acPowers(system, 'pvinverter'), gatewaySums),
      ...idsOf(chargers, '/History/Daily/0/Yield'),
      ...idsOf(devicesOf(system, 'solarcharger'), '/State'),
    ],
    spare: idsOf(chargers, '/History/Daily/1/Yield', '/Pv/V'),
  };
}

function charging(system) {
  const sources = devicesOf(system, ...DC_SOURCES);
  return {
    wanted: [
      ...firstOf(
        system,
        dcOutputs(system, 'alternator', 'dcdc'),
        `${SYSTEM}/Dc/Alternator/Power`,
      ),
      ...firstOf(
        system,
        dcOutputs(system, 'charger'),
        `${SYSTEM}/Dc/Charger/Power`,
      ),
      ...dcOutputs(system, 'dcsource', 'fuelcell', 'dcgenset'),
      ...idsOf(sources, '/State', '/StatusCode'),
    ],
    spare: idsOf(sources, '/Dc/0/Current', '/Dc/In/V', '/Dc/0/Voltage'),
  };
}

function ac(system) {
  const inverters = devicesOf(system, ...INVERTERS);
  const supplies = [
    ...inverterPowers(system, '/Ac/ActiveIn', '/Ac/In/1'),
    ...acPowers(system, 'grid', 'genset'),
  ];
  const gatewaySupplies = ['Grid', 'Genset'].flatMap(source =>
    onEachPhase(`${SYSTEM}/Ac/${source}`, 'Power'),
  );
  return {
    wanted: [
      ...firstOf(
        system,
        inverterPowers(system, '/Ac/Out'),
        onEachPhase(`${SYSTEM}/Ac/Consumption`, 'Power'),
      ),
      ...firstOf(system, supplies, gatewaySupplies),
      ...acPowers(system, 'acload', 'heatpump', 'evcharger'),
      ...idsOf(inverters, '/State'),
      ...firstOf(
        system,
        idsOf(devicesOf(system, 'genset'), '/StatusCode'),
        idsOf(devicesOf(system, 'generator'), '/State'),
      ),
    ],
    spare: [`${SYSTEM}/Ac/ActiveIn/Source`, ...idsOf(inverters, '/Mode')],
  };
}

function tanks(system) {
  const wanted = devicesOf(system, 'tank').flatMap(({ id }) =>
    firstOf(system, `${id}/Level`, `${id}/Remaining`),
  );
  return { wanted, spare: [] };
}

function temperatures(system) {
  const own = [
    ...idsOf(devicesOf(system, 'temperature'), '/Temperature'),
    ...idsOf(devicesOf(system, 'meteo'), '/ExternalTemperature'),
    ...idsOf(devicesOf(system, 'battery'), '/Dc/0/Temperature'),
  ];
  return {
    wanted: firstOf(system, own, `${SYSTEM}/Dc/Battery/Temperature`),
    spare: idsOf(devicesOf(system, 'temperature'), '/Humidity'),
  };
}

/** Bilge pumps, smoke alarms and doors. */
function inputs(system) {
  return {
    wanted: idsOf(devicesOf(system, 'digitalinput'), '/State'),
    spare: [],
  };
}

export const SECTIONS = [
  { name: 'Battery', pick: battery },
  { name: 'Solar', pick: solar },
  { name: 'Charging', pick: charging },
  { name: 'AC', pick: ac },
  { name: 'Tanks', pick: tanks },
  { name: 'Temperatures', pick: temperatures },
  { name: 'Sensors', pick: inputs },
];
