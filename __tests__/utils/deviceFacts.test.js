import fc from 'fast-check';
import { deviceFacts } from '../../src/utils/deviceFacts';

test.each([
  ['battery/1/CustomName', ' House ', { id: 'battery/1', customName: 'House' }],
  ['battery/1/CustomName', 2, { id: 'battery/1', customName: '2' }],
  ['battery/1/ProductName', 'Shunt', { id: 'battery/1', productName: 'Shunt' }],
  ['tank/2/FluidType', 0, { id: 'tank/2', kind: 0 }],
  ['temperature/3/TemperatureType', 1, { id: 'temperature/3', kind: 1 }],
  ['digitalinput/4/Type', 3, { id: 'digitalinput/4', kind: 3 }],
])('%s of %j says %j', (id, value, fact) => {
  expect(deviceFacts([{ id, value }])).toEqual([fact]);
});

test.each([
  ['battery/1/Soc', 50],
  ['battery/1/CustomName', null],
  ['battery/1/CustomName', { text: 'House' }],
  ['tank/2/FluidType', 'constructor'],
  ['tank/2/Type', 1],
])('%s of %j says nothing of its device', (id, value) => {
  expect(deviceFacts([{ id, value }])).toEqual([]);
});

test('whatever is sent as a name, a device gets only text', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      const facts = deviceFacts([{ id: 'tank/1/CustomName', value }]);

      expect(facts.filter(fact => typeof fact.customName !== 'string')).toEqual(
        [],
      );
    }),
  );
});
