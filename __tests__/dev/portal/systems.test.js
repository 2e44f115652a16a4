import fc from 'fast-check';
import {
  BOAT,
  CABIN,
  createSimulatedPortal,
  installationFromRecording,
  largeInstallation,
  VAN,
} from '../../../dev/portal';
import { fetchSite, listenTo, NOON, pass } from './helpers';

const anyTime = fc.integer({
  min: Date.UTC(2024, 0, 1),
  max: Date.UTC(2030, 0, 1),
});

function systemAt(site, time) {
  const portal = createSimulatedPortal({ now: () => time });
  return path => portal.valueOf(site.siteId, `system/0/${path}`) ?? 0;
}

beforeEach(() => jest.useFakeTimers({ now: NOON }));
afterEach(() => jest.useRealTimers());

describe.each([VAN, BOAT, CABIN])('$name', site => {
  test('puts into its battery what its loads leave of its sources', () => {
    fc.assert(
      fc.property(anyTime, time => {
        const read = systemAt(site, time);

        const sources =
          read('Dc/Pv/Power') +
          read('Dc/Alternator/Power') +
          read('Ac/Grid/L1/Power') +
          read('Ac/Genset/L1/Power');
        const loads = read('Dc/System/Power') + read('Ac/Consumption/L1/Power');
        expect(read('Dc/Battery/Power')).toBe(sources - loads);
      }),
    );
  });

  test('never runs flat or charges past full', () => {
    fc.assert(
      fc.property(anyTime, time => {
        const soc = systemAt(site, time)('Dc/Battery/Soc');

        expect(soc).toBeGreaterThan(10);
        expect(soc).toBeLessThanOrEqual(100);
      }),
    );
  });
});

describe('a recording', () => {
  const line = (t, value) =>
    JSON.stringify({ t, topic: 'N/02ee01/tank/2/Level', value });

  function play(text) {
    const site = installationFromRecording(text);
    const portal = createSimulatedPortal({ installations: [site] });
    return { site, portal };
  }

  test('plays its changes in a loop', async () => {
    const { site, portal } = play(`${line(0, 50)}\n${line(1, 49)}`);
    const client = await listenTo(portal, { site, filter: 'tank/#' });
    await client.ask('keepalive');

    await pass(3);

    const values = client.take().map(({ text }) => JSON.parse(text).value);
    expect(values).toEqual([49, 50, 49]);
  });

  test('is read through a byte order mark, CRLF and blank lines', async () => {
    const { site, portal } = play(`\uFEFF${line(0, 50)}\r\n\r\n`);

    const { records } = await fetchSite(portal, site, 'diagnostics');

    expect(records).toMatchObject([{ code: 'tl', instance: 2, rawValue: 50 }]);
  });

  test.each(['{"t":', 'null', '{"t":"soon","topic":"N/a/b/c/d"}'])(
    'names the line that holds %s',
    bad => {
      expect(() => play(`${line(0, 50)}\n\n${bad}`)).toThrow('Line 3');
    },
  );

  test('is refused when it holds no readings', () => {
    expect(() => play('\n')).toThrow('no readings');
  });
});

describe('a large installation', () => {
  test('has as many readings as asked for', () => {
    const { readings } = largeInstallation({ readings: 3000 });

    expect(Object.keys(readings)).toHaveLength(3000);
  });

  test.each([1, 10])(
    'changes 19 times a second per 900 readings, times a speed of %d',
    async speed => {
      const site = largeInstallation({ readings: 900 });
      const portal = createSimulatedPortal({ installations: [site], speed });
      const client = await listenTo(portal, { site, filter: '+/+/#' });
      await client.ask('keepalive');

      await pass(50);

      expect(client.take().length / 50 / speed).toBeCloseTo(19, 0);
    },
  );
});
