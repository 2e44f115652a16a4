import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../dev/logins';
import { BOAT, CABIN, VAN } from '../../dev/portal';
import { connect, openApp } from '../../test/openApp';

test('1: a valid e-mail and token list the installations by name', async () => {
  await openApp({ login: null });

  await connect(LOGINS.several);

  expect(screen.getByText(VAN.name)).toBeOnTheScreen();
  expect(screen.getByText(BOAT.name)).toBeOnTheScreen();
  expect(screen.getByText(CABIN.name)).toBeOnTheScreen();
});

test('2: a bad token is rejected, and Connect stays open', async () => {
  await openApp({ login: null });

  await connect({ ...LOGINS.one, token: 'wrong' });

  expect(screen.getByText('Token or e-mail rejected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Access token')).toBeOnTheScreen();
});

test('3: an account with one installation opens its empty dashboard', async () => {
  await openApp({ login: null });

  await connect(LOGINS.one);

  expect(screen.getByText(VAN.name)).toBeOnTheScreen();
  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});
