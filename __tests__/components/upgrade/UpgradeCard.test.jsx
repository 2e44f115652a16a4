import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import Themed from '../../../src/components/layout/Themed';
import UpgradeCard from '../../../src/components/upgrade/UpgradeCard';
import { RuntimeContext } from '../../../src/hooks/useRuntime';
import { answerSheet } from '../../../test/editor';
import { PRICE } from '../../../test/fakeBilling';
import { tap } from '../../../test/openApp';
import { startPhone } from '../../../test/phone';

async function showCard() {
  const { runtime, services } = await startPhone({ login: null });
  render(
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <Themed>
            <UpgradeCard />
          </Themed>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>,
  );
  return services.billing;
}

test('buying turns the free plan into unlimited gauges', async () => {
  await showCard();
  await tap('Upgrade');

  await answerSheet('Buy');

  expect(screen.getByText('Unlimited gauges')).toBeOnTheScreen();
  expect(screen.queryByText(PRICE)).toBeNull();
});

test.each(['cancelled', 'failed', 'pending'])(
  'a %s purchase says so, and changes nothing',
  async answer => {
    const billing = await showCard();
    billing.answerNext(answer);
    await tap('Upgrade');

    await answerSheet('Buy');

    expect(
      screen.getByText(new RegExp(`purchase.* ${answer}`)),
    ).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  },
);

test('nothing can be bought without a price', async () => {
  const billing = await showCard();
  billing.setReachable(false);

  await tap('Upgrade');

  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('a price that failed can be asked for again', async () => {
  const billing = await showCard();
  billing.setReachable(false);
  await tap('Upgrade');
  billing.setReachable(true);

  await tap('Try again');

  expect(screen.getByText(PRICE)).toBeOnTheScreen();
});

test('Restore purchase finds an earlier purchase', async () => {
  const billing = await showCard();
  await billing.buy();
  billing.reinstall();

  await tap('Restore purchase');

  expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
});

test('Restore purchase says when there is nothing to restore', async () => {
  await showCard();

  await tap('Restore purchase');

  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('Restore purchase says when the store cannot tell', async () => {
  const billing = await showCard();
  billing.setReachable(false);

  await tap('Restore purchase');

  expect(screen.getByText(/could not check your purchases/)).toBeOnTheScreen();
});
