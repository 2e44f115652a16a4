import { native } from './services/device/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const components = new Map();
const headlessTasks = new Map();

beforeAll(() => {
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, provide) => components.set(name, provide()));
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => headlessTasks.set(name, provide()));

  require('../index');
});

test('a fresh install of the release opens on Connect', async () => {
  const Driftwatt = components.get('Driftwatt');

  render(<Driftwatt />);

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test('a background check before any sign-in finishes its window', async () => {
  const check = headlessTasks.get('BackgroundFetch');

  await check({ taskId: 'window', timeout: false });

  expect(native.RNBackgroundFetch.finish).toHaveBeenCalledWith('window');
});
