import fc from 'fast-check';
import {
  deviceName,
  deviceType,
  nameDevices,
} from '../../src/utils/deviceName';

const device = (service, instance, facts) => ({
  id: `${service}/${instance}`,
  service,
  instance,
  ...facts,
});

test.each([
  ['Port tank', device('tank', 20, { customName: ' Port\ntank ', kind: 1 })],
  ['Fuel', device('tank', 20, { kind: 0, productName: 'Tank sensor' })],
  ['Freezer', device('temperature', 24, { kind: 6 })],
  ['Bilge pump', device('digitalinput', 1, { kind: 3 })],
  [
    'RuuviTag 24',
    device('temperature', 24, { kind: 2, productName: 'RuuviTag' }),
  ],
  ['Solar charger', device('solarcharger', 279)],
  ['Watermaker', device('watermaker', 3)],
  ['System', device('system', 0, { productName: 'Cerbo GX' })],
])('a device is called %s', (name, facts) => {
  expect(deviceName(facts)).toBe(name);
});

test("of two like shunts, one has its owner's name and the other its product and instance", () => {
  const names = nameDevices([
    device('battery', 289, { productName: 'SmartShunt', customName: 'House' }),
    device('battery', 290, { productName: 'SmartShunt', customName: '' }),
  ]);

  expect(names).toEqual({
    'battery/289': 'House',
    'battery/290': 'SmartShunt 290',
  });
});

test('two tanks of one fluid are told apart by instance', () => {
  const names = nameDevices([
    device('tank', 20, { kind: 7 }),
    device('tank', 21, { kind: 7 }),
  ]);

  expect(Object.values(names)).toEqual(['Diesel 20', 'Diesel 21']);
});

test('unlike devices with one name are told apart by type', () => {
  const names = nameDevices([
    device('battery', 1, { customName: 'Aft' }),
    device('tank', 1, { customName: 'Aft' }),
  ]);

  expect(Object.values(names)).toEqual(['Aft (Battery)', 'Aft (Tank)']);
});

test('names are distinct whatever the owner called the devices', () => {
  const anyDevice = fc
    .tuple(
      fc.constantFrom('tank', 'battery'),
      fc.nat(3),
      fc.constantFrom('', 'Aft', 'Aft 1', 'Aft (Tank)', 'Tank 1'),
    )
    .map(([service, instance, customName]) =>
      device(service, instance, { customName }),
    );

  fc.assert(
    fc.property(
      fc.uniqueArray(anyDevice, { selector: ({ id }) => id, maxLength: 8 }),
      devices => {
        expect(new Set(Object.values(nameDevices(devices))).size).toBe(
          devices.length,
        );
      },
    ),
  );
});

test('an unknown service ranks after the known ones', () => {
  expect(deviceType('watermaker').rank).toBeGreaterThan(deviceType('gps').rank);
});
