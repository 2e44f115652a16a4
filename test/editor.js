import { fireEvent, screen, within } from '@testing-library/react-native';
import { selectPanels } from '../src/store/slices/dashboards';
import { tap, type } from './openApp';
import { pass } from './phone';

/** In Discovery, taps `button` on the row of a device's reading. */
async function pickReading(device, reading, button) {
  await pass(5000);
  await type('Search readings', `${device} ${reading}`);
  const row = screen.getByLabelText(new RegExp(`: ${device}, ${reading}$`));
  await tap(within(row).getByRole('button', { name: button }));
}

/** From the Dashboard to the editor of a new panel. */
export async function startPanel(device, reading) {
  await tap('Add panel');
  await pickReading(device, reading, 'Add');
}

/** From the Dashboard to the editor of the panel with this label. */
export async function editPanel(label) {
  await tap(
    screen
      .getAllByTestId('panel')
      .find(panel => panel.props.accessibilityLabel.startsWith(`${label},`)),
  );
  await tap(screen.getByRole('button', { name: /^Edit/ }));
}

export async function relinkTo(device, reading) {
  await tap('Change reading');
  await pickReading(device, reading, 'Use');
}

export const choose = name => tap(screen.getByRole('radio', { name }));

export async function switchAlertsOn() {
  fireEvent(screen.getByLabelText('Alerts'), 'valueChange', true);
  await pass();
}

/** Taps a button of the Upgrade sheet, and lets the sheet slide away. */
export async function answerSheet(name) {
  await tap(name);
  await pass();
}

export const textIn = label => screen.getByLabelText(label).props.value;

/** What a screen reader says of the preview. */
export const previewWords = () =>
  within(screen.getByTestId('preview')).getAllByLabelText(/./)[0].props
    .accessibilityLabel;

export const isOnDashboard = () => screen.queryByTestId('status-pill') !== null;

export const panelsOf = phone => selectPanels(phone.state());
