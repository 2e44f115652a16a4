import { screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
} from 'react-native';
import { LOGINS } from '../../../dev/logins';
import { connect, openApp, tap, type } from '../../../test/openApp';
import { happen } from '../../../test/phone';

const openConnect = () => openApp({ login: null });

test('a malformed e-mail is caught before the portal is asked', async () => {
  const { portal } = await openConnect();

  await connect({ ...LOGINS.one, email: 'one.example.com' });

  expect(
    screen.getByText('This is not a valid e-mail address'),
  ).toBeOnTheScreen();
  expect(portal.requests).toEqual([]);
});

test('a good token with another e-mail is rejected', async () => {
  await openConnect();

  await connect({ ...LOGINS.one, email: LOGINS.several.email });

  expect(screen.getByText('Token or e-mail rejected')).toBeOnTheScreen();
});

test('capitals and stray spaces do not stop a sign-in', async () => {
  await openConnect();

  await connect({
    email: ` ${LOGINS.one.email.toUpperCase()} `,
    token: `${LOGINS.one.token}\n`,
  });

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

test('with no network it says so', async () => {
  const { portal } = await openConnect();
  portal.goOffline();

  await connect(LOGINS.one);

  expect(screen.getByText('Offline – check connection')).toBeOnTheScreen();
});

test('a second try can succeed after a failed one', async () => {
  await openConnect();
  await connect({ ...LOGINS.one, token: 'wrong' });

  await connect(LOGINS.one);

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

test('a token that cannot be stored signs nobody in', async () => {
  const { services } = await openConnect();
  services.keystore.setLocked(true);

  await connect(LOGINS.one);

  expect(screen.getByText(/could not store the token/)).toBeOnTheScreen();
});

test('Paste takes the token from the clipboard', async () => {
  const { services } = await openConnect();
  services.clipboard.set(LOGINS.one.token);
  await type('E-mail', LOGINS.one.email);

  await tap('Paste');
  await tap('Test connection');

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

test('Paste says so when the clipboard cannot be read', async () => {
  const clipboard = { read: () => Promise.reject(new Error('denied')) };
  await openApp({ login: null, services: { clipboard } });

  await tap('Paste');

  expect(screen.getByText(/clipboard could not be read/)).toBeOnTheScreen();
});

test('the guide to making a token has six steps', async () => {
  await openConnect();

  await tap('How to create a token');

  expect(screen.getAllByText(/^\d\.$/)).toHaveLength(6);
});

test('the token is masked until the owner asks to see it', async () => {
  await openConnect();
  const token = () => screen.getByLabelText('Access token');
  expect(token()).toHaveProp('secureTextEntry', true);

  await tap('Show token');

  expect(token()).toHaveProp('secureTextEntry', false);
});

test('VoiceOver hears why a sign-in failed', async () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  await openConnect();
  announce.mockClear();

  await connect({ ...LOGINS.one, token: 'wrong' });

  expect(announce).toHaveBeenCalledWith('Token or e-mail rejected', {
    queue: true,
  });
});

describe('with the keyboard open', () => {
  const endCoordinates = { screenY: 500, height: 344 };
  const moveKeyboard = event =>
    happen(() => DeviceEventEmitter.emit(event, { endCoordinates }));

  afterEach(() => moveKeyboard('keyboardDidHide'));

  test('the hero gives its room to the form', async () => {
    Dimensions.set({
      window: { width: 320, height: 568, scale: 2, fontScale: 1 },
    });
    await openConnect();
    const tagline = screen.getByText('Know if it lasts the night');

    await moveKeyboard('keyboardDidShow');

    expect(tagline).not.toBeOnTheScreen();
  });
});
