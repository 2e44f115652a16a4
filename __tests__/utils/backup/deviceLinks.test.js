import fc from 'fast-check';
import {
  changeLink,
  matchDevices,
} from '../../../src/utils/backup/deviceLinks';
import { systemOf } from '../../../test/systemOf';

const WATER = { kind: 1 };
const DIESEL = { kind: 7 };

function match(there, here, { isSameSite = false } = {}) {
  const backup = {
    siteId: 1,
    devices: Object.values(systemOf({}, there).devices),
  };
  const { links, toConfirm } = matchDevices(backup, {
    siteId: isSameSite ? 1 : 2,
    devices: systemOf({}, here).devices,
  });
  const offered = toConfirm.map(({ device, candidates }) => [
    device.id,
    candidates.map(({ id }) => id),
  ]);
  return {
    links: Object.fromEntries(links),
    offered: Object.fromEntries(offered),
  };
}

describe('on another installation', () => {
  test('a tank is linked by its fluid, not by its number', () => {
    const { links } = match(
      { 'tank/20': WATER },
      { 'tank/20': DIESEL, 'tank/21': WATER },
    );

    expect(links).toEqual({ 'tank/20': 'tank/21' });
  });

  test.each(['tank/20', 'temperature/24', 'digitalinput/3'])(
    'a %s of another type is neither linked nor offered',
    id => {
      const result = match({ [id]: { kind: 2 } }, { [id]: { kind: 3 } });

      expect(result).toEqual({ links: {}, offered: { [id]: [] } });
    },
  );

  test('two tanks of unknown fluid do not agree', () => {
    expect(match({ 'tank/20': {} }, { 'tank/20': {} }).links).toEqual({});
  });

  test('even an identical device is left for the owner to confirm', () => {
    const { offered } = match({ 'tank/20': WATER }, { 'tank/20': WATER });

    expect(offered).toEqual({ 'tank/20': ['tank/20'] });
  });

  test('the owner’s name counts for more than the number', () => {
    const { links } = match(
      { 'battery/1': { customName: 'House' } },
      {
        'battery/1': { customName: 'Starter' },
        'battery/2': { customName: 'HOUSE' },
      },
    );

    expect(links).toEqual({ 'battery/1': 'battery/2' });
  });

  test('a number alone does not choose between two batteries', () => {
    const { links } = match(
      { 'battery/1': { customName: 'House' } },
      {
        'battery/1': { customName: 'Bow' },
        'battery/2': { customName: 'Domestic' },
      },
    );

    expect(links).toEqual({});
  });

  test('one device here is not suggested for two of the backup', () => {
    const { links } = match(
      {
        'battery/1': { customName: 'Starter' },
        'battery/2': { customName: 'House' },
      },
      { 'battery/9': { customName: 'House' } },
    );

    expect(links).toEqual({ 'battery/2': 'battery/9' });
  });
});

describe('on the backup’s own installation', () => {
  const OWN = { isSameSite: true };

  test('an unchanged device needs no confirming', () => {
    const result = match({ 'tank/20': WATER }, { 'tank/20': WATER }, OWN);

    expect(result).toEqual({ links: { 'tank/20': 'tank/20' }, offered: {} });
  });

  test('a number that now holds another fluid is not linked', () => {
    expect(
      match({ 'tank/20': WATER }, { 'tank/20': DIESEL }, OWN).links,
    ).toEqual({});
  });

  test('a renumbered device is suggested', () => {
    const { links } = match({ 'vebus/239': {} }, { 'vebus/238': {} }, OWN);

    expect(links).toEqual({ 'vebus/239': 'vebus/238' });
  });
});

describe('changing a link', () => {
  const LINKS = new Map(Object.entries({ a: 'x', b: 'y' }));
  const after = choice => Object.fromEntries(changeLink(LINKS, choice));

  test('to a device that is taken trades the two', () => {
    expect(after({ deviceId: 'a', targetId: 'y' })).toEqual({ a: 'y', b: 'x' });
  });

  test('with nothing to trade unlinks the other', () => {
    expect(after({ deviceId: 'c', targetId: 'y' })).toStrictEqual({
      a: 'x',
      c: 'y',
    });
  });

  test('to nothing removes it', () => {
    expect(after({ deviceId: 'a', targetId: null })).toStrictEqual({ b: 'y' });
  });
});

test('no choices link two devices to the same one', () => {
  const choice = fc.record({
    deviceId: fc.constantFrom('a', 'b', 'c'),
    targetId: fc.constantFrom('x', 'y', null),
  });

  fc.assert(
    fc.property(fc.array(choice), choices => {
      const targets = [...choices.reduce(changeLink, new Map()).values()];

      expect(targets).toEqual([...new Set(targets)]);
    }),
  );
});
