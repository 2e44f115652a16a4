import { fireEvent, screen } from '@testing-library/react-native';
import {
  editDashboard,
  selectDashboard,
} from '../../../src/store/slices/dashboards';
import { deletePanel } from '../../../src/utils/dashboardEdits';
import { aDashboard, outlineOf } from '../../../test/dashboards';
import { openApp, tap, type } from '../../../test/openApp';
import { happen } from '../../../test/phone';

async function openEditMode(
  outline = { Power: ['A', 'B', 'C'], Tanks: ['D'] },
) {
  const phone = await openApp();
  await phone.dispatch(editDashboard(() => aDashboard(outline)));
  await happen(() => fireEvent(screen.getAllByTestId('panel')[0], 'longPress'));
  return phone;
}

const outlineOn = phone => outlineOf(selectDashboard(phone.state()));

test('Move to… puts a panel in another section', async () => {
  const phone = await openEditMode();

  await tap('Move to…, A');
  await tap('Tanks');

  expect(outlineOn(phone)).toEqual(['Power: B, C', 'Tanks: D, A']);
});

test('Move to… can make the section that the panel goes to', async () => {
  const phone = await openEditMode();

  await tap('Move to…, B');
  await tap('New section…');
  await type('Section name', 'Night');
  await tap('Create');

  expect(outlineOn(phone)).toEqual(['Power: A, C', 'Tanks: D', 'Night: B']);
});

test('a panel can be sorted by taps alone', async () => {
  const phone = await openEditMode();

  await tap('Move to…, C');
  await tap('Move to the start');

  expect(outlineOn(phone)[0]).toBe('Power: C, A, B');
});

test('a screen reader sorts a tile with its actions', async () => {
  await openEditMode();

  await happen(() =>
    fireEvent(
      screen.getByLabelText('A, Value, 1 of 3'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'later' },
      },
    ),
  );

  expect(screen.getByLabelText('A, Value, 2 of 3')).toBeOnTheScreen();
});

test('Undo takes back one move after another', async () => {
  const phone = await openEditMode();
  await tap('Move to…, A');
  await tap('Tanks');
  await tap('Move to…, B');
  await tap('Move later');

  await tap('Undo');
  await tap('Undo');

  expect(outlineOn(phone)).toEqual(['Power: A, B, C', 'Tanks: D']);
});

test('Undo is off once something else has changed the dashboard', async () => {
  const phone = await openEditMode();
  await tap('Move to…, A');
  await tap('Tanks');

  await phone.dispatch(editDashboard(before => deletePanel(before, 'B')));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('Done returns to the dashboard', async () => {
  await openEditMode();

  await tap('Done');

  expect(screen.getAllByTestId('panel')).toHaveLength(4);
});

test('of 240 panels only the tiles near the screen are mounted', async () => {
  await openEditMode({
    All: Array.from({ length: 240 }, (_, index) => `Panel ${index}`),
  });

  expect(screen.getAllByTestId('tile').length).toBeLessThanOrEqual(80);
});
