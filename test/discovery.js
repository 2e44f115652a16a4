import { screen, within } from '@testing-library/react-native';
import { openApp, tap } from './openApp';
import { pass } from './phone';

/** Goes from the Dashboard to Discovery, and waits until its rows are live. */
export async function enterDiscovery() {
  await tap('Add panel');
  await pass(5000);
  await pass();
  await pass();
}

/** `openApp`, on Discovery. */
export async function openDiscovery(options) {
  const phone = await openApp(options);
  await enterDiscovery();
  return phone;
}

/** The labels of the rows that are drawn, such as "Tank: Diesel, Level". */
export function rowLabels() {
  return screen
    .queryAllByTestId('reading-row')
    .map(({ props }) => props['aria-label']);
}

export function rowButton(rowLabel, name) {
  return within(screen.getByLabelText(rowLabel)).queryByRole('button', {
    name,
  });
}
