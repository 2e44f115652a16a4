import { screen } from '@testing-library/react-native';
import { VAN } from '../../dev/portal';
import { MINUTE } from '../../src/config/constants';
import { loggedStates, setAppOpen } from '../../test/alerts';
import { openApp } from '../../test/openApp';
import { aPanel } from '../../test/panels';
import { pass } from '../../test/phone';

describe('a tank without a capacity', () => {
  const openTank = () =>
    openApp({
      panels: [
        aPanel({ readingId: 'tank/20/Level', label: 'Level' }),
        aPanel({
          readingId: 'tank/20/Remaining',
          label: 'Volume',
          unit: 'L',
          critLow: 10,
          alertEnabled: true,
        }),
      ],
      prepare({ portal }) {
        portal.setValue(VAN.siteId, 'tank/20/Level', 62);
        portal.setValue(VAN.siteId, 'tank/20/Capacity', null);
        portal.setValue(VAN.siteId, 'tank/20/Remaining', null);
      },
    });

  test('shows its level, and a dash for its volume', async () => {
    await openTank();

    expect(screen.getByLabelText('Level, 62 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Volume, no value')).toHaveTextContent(/–/);
  });

  test('trips no limit on its volume', async () => {
    const phone = await openTank();

    expect(loggedStates(phone)).toEqual([]);
  });
});

test('a socket that died in the background is replaced without a warning', async () => {
  const shownWords = () =>
    screen.getAllByText(/./).map(({ props }) => String(props.children));
  const phone = await openApp({ panels: [aPanel()] });
  const wordsBefore = shownWords();
  await setAppOpen(phone, false);
  await pass(5 * MINUTE);
  phone.portal.dropSockets({ silently: true });

  await setAppOpen(phone, true);

  expect(screen.getByTestId('status-pill')).toHaveAccessibleName('Live');
  expect(shownWords()).toEqual(wordsBefore);
});

test('a token that outlived an uninstall opens Connect', async () => {
  const phone = await openApp();

  await phone.restart(({ services }) => services.storage.clear());

  expect(screen.getByLabelText('Access token')).toBeOnTheScreen();
});
