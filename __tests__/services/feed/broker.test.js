import { EventEmitter } from 'events';
import fc from 'fast-check';
import { createBroker } from '../../../src/services/feed/broker';

const login = {
  installation: {
    portalId: 'ab12',
    brokerUrl: 'wss://broker.example.com/mqtt',
  },
  email: 'one@example.com',
  token: 'secret',
};

function openConnection() {
  const client = Object.assign(new EventEmitter(), {
    publish: jest.fn(),
    subscribe: jest.fn(),
    end: jest.fn(),
  });
  const connect = jest.fn(() => client);
  const listener = {
    onOpen() {},
    onTraffic() {},
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const connection = createBroker({ connect }).connect(login, listener);
  return { client, connect, listener, connection };
}

test('the login is the e-mail and the token', () => {
  const { connect } = openConnection();

  expect(connect).toHaveBeenCalledWith(
    'wss://broker.example.com/mqtt',
    expect.objectContaining({
      username: 'one@example.com',
      password: 'Token secret',
    }),
  );
});

test('two connections never share a client id', () => {
  const [first, second] = [openConnection(), openConnection()].map(
    ({ connect }) => connect.mock.calls[0][1].clientId,
  );

  expect(first).not.toBe(second);
});

test('whatever is asked for, nothing is published outside R/', () => {
  fc.assert(
    fc.property(fc.string(), id => {
      const { client, connection } = openConnection();

      connection.requestEverything();
      connection.keepalive();
      connection.read(id);

      const starts = client.publish.mock.calls.map(([topic]) =>
        topic.slice(0, 7),
      );
      expect(starts).toEqual(['R/ab12/', 'R/ab12/', 'R/ab12/']);
    }),
  );
});

test('a message for another installation is ignored', () => {
  const { client, listener } = openConnection();

  client.emit('message', 'N/cd34/tank/1/Level', '{"value":1}', {});

  expect(listener.onMessage).not.toHaveBeenCalled();
});

test('an error and the close that follows it are one loss', () => {
  const { client, listener } = openConnection();

  client.emit('error', new Error('Not authorized'));
  client.emit('close');

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('a refused subscription ends the connection', () => {
  const { client, listener, connection } = openConnection();
  client.subscribe.mockImplementation((_, done) => done(new Error('Refused')));

  connection.subscribe(['tank/1/Level'], () => {});

  expect(listener.onClose).toHaveBeenCalled();
});

test('nothing is reported after closing', () => {
  const { client, listener, connection } = openConnection();

  connection.close();
  client.emit('message', 'N/ab12/tank/1/Level', '{"value":1}', {});
  client.emit('close');

  expect(listener.onMessage).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

/** Like Android's, it ignores a `close` that comes while it is connecting. */
class FakeSocket extends EventTarget {
  OPEN = 'open';
  readyState = 'connecting';

  open() {
    this.readyState = 'open';
    this.dispatchEvent(new Event('open'));
  }

  send() {}

  close() {
    if (this.readyState === 'open') {
      this.readyState = 'closed';
    }
  }
}

test('a socket that opens after MQTT.js gave it up is shut', async () => {
  jest.useFakeTimers();
  const socket = new FakeSocket();
  global.WebSocket = jest.fn(() => socket);
  createBroker().connect(login, {}).close();
  await jest.runAllTimersAsync();

  socket.open();
  await jest.runAllTimersAsync();

  expect(socket.readyState).toBe('closed');
});
