import { DEFAULT_PORTS } from '../../../dev/addresses';
import { readOptions } from '../../../dev/server/options';

const OTHER_SERVERS = {
  PORTAL_URL: 'http://127.0.0.1:5000/v2',
  BROKER_URL: 'ws://127.0.0.1:5001/mqtt',
};

test('without PORT the simulator listens where a phone looks for it', () => {
  expect(readOptions([], {}).ports).toEqual(DEFAULT_PORTS);
});

test('with PORT the simulator takes any free ports', () => {
  const { ports } = readOptions([], { PORT: '9000' });

  expect(ports).toEqual({ preview: 9000, portal: 0, broker: 0 });
});

test('a portal and a broker address replace the simulator', () => {
  expect(readOptions([], OTHER_SERVERS)).toMatchObject({
    simulated: false,
    portalUrl: OTHER_SERVERS.PORTAL_URL,
    brokerUrl: OTHER_SERVERS.BROKER_URL,
  });
});

test('a recording is found from the folder where the command was typed', () => {
  const options = readOptions(['--replay', 'boat.jsonl'], {
    INIT_CWD: '/feeds',
  });

  expect(options.replayFile).toBe('/feeds/boat.jsonl');
});

test('a replay without the simulator is refused', () => {
  expect(() => readOptions(['--replay', 'boat.jsonl'], OTHER_SERVERS)).toThrow(
    '--replay needs the simulated portal',
  );
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORTAL_URL', '127.0.0.1:5000/v2'],
  ['BROKER_URL', 'mqtt://127.0.0.1:1883'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readOptions([], { [name]: value })).toThrow(`${name} must`);
});
