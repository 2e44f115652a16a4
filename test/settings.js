import { fireEvent, screen } from '@testing-library/react-native';
import { tap } from './openApp';
import { pass } from './phone';

/** Opens a screen from the Dashboard's menu. */
export async function visit(name) {
  await tap('More options');
  await tap(screen.getByRole('menuitem', { name }));
}

export async function setSwitch(name, isOn) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await pass();
}
