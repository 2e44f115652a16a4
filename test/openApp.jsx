import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import FakeMap from '../dev/standIns/FakeMap';
import { createFakeRadar } from '../dev/standIns/radar';
import { pass, startPhone } from './phone';

/** `startPhone` with the whole app on its screen, also after `restart()`. */
export async function openApp(options = {}) {
  const phone = await startPhone({
    ...options,
    services: {
      radar: createFakeRadar(),
      MapView: FakeMap,
      ...options.services,
    },
  });
  const restartRuntime = phone.restart;

  async function renderApp() {
    render(<App runtime={phone.runtime} />);
    await pass();
  }

  phone.restart = async prepare => {
    screen.unmount();
    await restartRuntime(prepare);
    await renderApp();
  };
  await renderApp();
  return phone;
}

/** Taps the button with this name, or the given element. */
export async function tap(target) {
  const element =
    typeof target === 'string'
      ? screen.getByRole('button', { name: target })
      : target;
  fireEvent.press(element);
  await pass();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

export async function connect({ email, token }) {
  await type('E-mail', email);
  await type('Access token', token);
  await tap('Test connection');
}
