import { MINUTE, SECOND } from '../../../src/config/constants';
import { followGateway } from '../../../src/services/feed/followGateway';

const LEVEL = 'tank/2/Level';
const SERIAL = { id: 'system/0/Serial', value: 'ab12' };

const ignore = () => {};

/** A gateway that was asked for everything, and answers only as a test says. */
function follow() {
  jest.useFakeTimers();
  const connection = {
    subscribe: (filters, onSubscribed) => onSubscribed(),
    requestEverything: jest.fn(),
    read: jest.fn(),
    keepalive: ignore,
  };
  const onHeard = jest.fn();
  const gateway = followGateway(
    connection,
    { readingIds: [] },
    { onHeard, onUnanswered: ignore, onSilent: ignore },
  );
  connection.requestEverything.mockClear();
  return { connection, gateway, onHeard };
}

test('the gateway is woken only once the subscription stands', () => {
  jest.useFakeTimers();
  const connection = { subscribe: jest.fn(), requestEverything: jest.fn() };

  followGateway(connection, { readingIds: [LEVEL] }, {});
  expect(connection.requestEverything).not.toHaveBeenCalled();

  const [, onSubscribed] = connection.subscribe.mock.lastCall;
  onSubscribed();
  expect(connection.requestEverything).toHaveBeenCalledTimes(1);
});

test('a retained alarm is read, to learn whether it still holds', () => {
  const { connection, gateway } = follow();
  const id = 'battery/1/Alarms/LowVoltage';

  gateway.receive({ id, value: 2, isRetained: true });

  expect(connection.read).toHaveBeenCalledWith(id);
});

test('the serial does not count as hearing from the gateway', () => {
  const { gateway, onHeard } = follow();

  gateway.receive(SERIAL);

  expect(onHeard).not.toHaveBeenCalled();
});

test('a silent gateway that sends its serial is asked for everything, once', () => {
  const { connection, gateway } = follow();
  jest.advanceTimersByTime(2 * MINUTE);

  gateway.receive(SERIAL);
  gateway.receive(SERIAL);

  expect(connection.requestEverything).toHaveBeenCalledTimes(1);
});

test('an ignored read of a reading that the gateway has leads to a full request', () => {
  const { connection, gateway } = follow();
  gateway.receive({ id: LEVEL, value: 50 });

  gateway.watch([LEVEL]);
  jest.advanceTimersByTime(5 * SECOND);

  expect(connection.requestEverything).toHaveBeenCalledTimes(1);
});

test('a reading that the gateway never sent leads to no full request', () => {
  const { connection, gateway } = follow();

  gateway.watch([LEVEL]);
  jest.advanceTimersByTime(5 * SECOND);

  expect(connection.requestEverything).not.toHaveBeenCalled();
});
