import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../../dev/logins';
import { BOAT, VAN } from '../../../dev/portal';
import { DAY } from '../../../src/config/constants';
import { openApp, tap, type } from '../../../test/openApp';
import { START_TIME } from '../../../test/phone';

test('an account without installations says so', async () => {
  await openApp({ login: LOGINS.none });

  expect(
    screen.getByText('This account has no installations'),
  ).toBeOnTheScreen();
});

test('a row says when its installation was last seen', async () => {
  await openApp({
    login: LOGINS.several,
    prepare: ({ portal }) =>
      portal.setLastUpload(BOAT.siteId, START_TIME - 3 * DAY),
  });

  expect(screen.getByText('Last seen 3 days ago')).toBeOnTheScreen();
});

test('search narrows the list, whatever the case', async () => {
  await openApp({ login: LOGINS.several });

  await type('Search installations', ' VAN ');

  expect(screen.getByText(VAN.name)).toBeOnTheScreen();
  expect(screen.queryByText(BOAT.name)).not.toBeOnTheScreen();
});

test('tapping a row opens that installation’s dashboard', async () => {
  await openApp({ login: LOGINS.several });

  await tap(screen.getByText(BOAT.name));

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  expect(screen.getByText(BOAT.name)).toBeOnTheScreen();
});

test('clearing the search brings every installation back', async () => {
  await openApp({ login: LOGINS.several });
  await type('Search installations', 'van');

  await tap('Clear search');

  expect(screen.getByText(BOAT.name)).toBeOnTheScreen();
});
