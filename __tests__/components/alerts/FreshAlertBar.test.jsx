import { screen } from '@testing-library/react-native';
import { SECOND } from '../../../src/config/constants';
import { CHARGE, setValue, SOC } from '../../../test/alerts';
import { openApp, tap } from '../../../test/openApp';
import { happen, pass } from '../../../test/phone';

async function openWithWarning() {
  await setValue(await openApp({ panels: [CHARGE] }), SOC, 28);
}

describe('the bar in the open app', () => {
  test('leads to the panel', async () => {
    await openWithWarning();

    await tap(screen.getByTestId('fresh-alert'));

    expect(
      screen.getByRole('heading', { name: 'House charge' }),
    ).toBeOnTheScreen();
  });

  test('leaves a rejected token to its banner', async () => {
    const { portal } = await openApp({ panels: [CHARGE] });

    portal.rejectTokens();
    await happen(() => portal.dropSockets());
    await pass(3 * SECOND);

    expect(screen.getByText(/access token was rejected/)).toBeOnTheScreen();
    expect(screen.queryByTestId('fresh-alert')).toBeNull();
  });

  test('goes by itself', async () => {
    await openWithWarning();

    await pass(8 * SECOND);

    expect(screen.queryByTestId('fresh-alert')).toBeNull();
  });
});
