import { AppState, DeviceEventEmitter } from 'react-native';

import { createAppState } from '../../../src/services/device/appState';

function moveTo(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('change', state);
}

function listenFrom(state) {
  moveTo(state);
  const listener = jest.fn();
  return { listener, unsubscribe: createAppState().subscribe(listener) };
}

beforeEach(() => {
  AppState.addEventListener.mockImplementation((event, handler) =>
    DeviceEventEmitter.addListener(event, handler),
  );
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('in the state "%s", being active is %s', (state, expected) => {
  moveTo(state);

  expect(createAppState().isActive()).toBe(expected);
});

test('leaving and returning are heard once each', () => {
  const { listener } = listenFrom('active');

  ['inactive', 'background', 'inactive', 'active'].forEach(moveTo);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('opening an app that was started in the background is heard', () => {
  const { listener } = listenFrom('background');

  moveTo('active');

  expect(listener.mock.calls).toEqual([[true]]);
});

test('a listener that left hears nothing more', () => {
  const { listener, unsubscribe } = listenFrom('active');

  unsubscribe();
  moveTo('background');

  expect(listener).not.toHaveBeenCalled();
});
