import { createBroker } from '../../../src/services/feed/broker';

const login = {
  installation: {
    portalId: 'ab12',
    brokerUrl: 'wss://broker.example.com/mqtt',
  },
  email: 'one@example.com',
  token: 'secret',
};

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
