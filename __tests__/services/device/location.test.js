import { native } from './nativeModules';
import { createLocation } from '../../../src/services/device/location';

const os = native.RNCGeolocation;

test('a position carries the time of its fix', async () => {
  const coords = { latitude: 59.91, longitude: 10.75, accuracy: 2000 };
  os.getCurrentPosition.mockImplementation((options, succeed) =>
    succeed({ coords, timestamp: 1_700_000_000_000.4 }),
  );

  const position = await createLocation().getPosition();

  expect(position).toEqual({
    latitude: 59.91,
    longitude: 10.75,
    at: 1_700_000_000_000,
  });
});

test('no fix rejects with the reason', async () => {
  os.getCurrentPosition.mockImplementation((options, succeed, fail) =>
    fail({ code: 3, message: 'Timed out' }),
  );

  await expect(createLocation().getPosition()).rejects.toThrow('Timed out');
});

test('the library may neither prompt nor track in the background', () => {
  createLocation();

  expect(os.setConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});
