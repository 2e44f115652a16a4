import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { PANEL_KINDS } from '../../src/config/panelKinds';
import { SERVICES } from '../../src/config/readings';
import { identity } from '../../src/config/readings/common';
import { UNITS } from '../../src/config/units';

test.each([...SERVICES.keys()])(
  'no two readings of %s share a name',
  service => {
    const rows = Object.values({
      ...identity,
      ...SERVICES.get(service).readings,
    });

    const names = rows.map(row => row.name);

    expect(
      names.filter((name, index) => names.indexOf(name) !== index),
    ).toEqual([]);
  },
);

test('a reading of a known quantity is in a unit of that quantity', () => {
  const rows = [...SERVICES.values()].flatMap(({ readings }) =>
    Object.values(readings),
  );

  const mismatched = rows.filter(
    row => row.quantity && UNITS.get(row.unit)?.quantity !== row.quantity,
  );

  expect(mismatched).toEqual([]);
});

test('the icon font has the icon of every service and panel kind', () => {
  const icons = [...SERVICES.values(), ...PANEL_KINDS].map(({ icon }) => icon);

  expect(icons.filter(icon => !(icon in glyphs))).toEqual([]);
});
