import { fireEvent, screen } from '@testing-library/react-native';
import {
  editDashboard,
  selectDashboard,
} from '../../../src/store/slices/dashboards';
import { aDashboard, outlineOf } from '../../../test/dashboards';
import { openApp, tap, type } from '../../../test/openApp';
import { happen } from '../../../test/phone';
import { visit } from '../../../test/settings';

async function openSections(outline = { Power: ['A', 'B'], Tanks: [] }) {
  const phone = await openApp();
  await phone.dispatch(editDashboard(() => aDashboard(outline)));
  await visit('Sections');
  return phone;
}

const outlineOn = phone => outlineOf(selectDashboard(phone.state()));

test('a new section goes last, under its trimmed name', async () => {
  const phone = await openSections();

  await tap('Add section');
  await type('Section name', ' Solar ');
  await tap('Create');

  expect(outlineOn(phone)).toEqual(['Power: A, B', 'Tanks:', 'Solar:']);
});

test('a name that is taken is refused beside its field', async () => {
  const phone = await openSections();

  await tap('Add section');
  await type('Section name', 'tanks');
  await tap('Create');

  expect(screen.getByText('Another section has this name')).toBeOnTheScreen();
  expect(outlineOn(phone)).toHaveLength(2);
});

test('a section can be renamed to its own name in another case', async () => {
  const phone = await openSections();

  await tap('Rename Power');
  await type('Section name', 'POWER');
  await tap('Rename');

  expect(outlineOn(phone)).toEqual(['POWER: A, B', 'Tanks:']);
});

test('a screen reader sorts a section with its actions', async () => {
  const phone = await openSections();

  await happen(() =>
    fireEvent(
      screen.getByLabelText('Tanks, 0 panels, 2 of 2'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'earlier' },
      },
    ),
  );

  expect(outlineOn(phone)).toEqual(['Tanks:', 'Power: A, B']);
});

test('an empty section is deleted without a question', async () => {
  const phone = await openSections();

  await tap('Delete Tanks');

  expect(outlineOn(phone)).toEqual(['Power: A, B']);
});

test.each([
  ['Move to “General”', ['Tanks:', 'General: A, B']],
  ['Delete them too', ['Tanks:']],
  ['Cancel', ['Power: A, B', 'Tanks:']],
])(
  'deleting a section with panels follows the answer %s',
  async (answer, outline) => {
    const phone = await openSections();

    await tap('Delete Power');
    await tap(answer);

    expect(outlineOn(phone)).toEqual(outline);
  },
);

test('deleting a lone General offers no move', async () => {
  await openSections({ General: ['A'] });

  await tap('Delete General');

  expect(screen.getByText(/no other section/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Move/ })).toBeNull();
});

test('Undo brings back a deleted section with its panels', async () => {
  const phone = await openSections();
  await tap('Delete Power');
  await tap('Delete them too');

  await tap('Undo');

  expect(outlineOn(phone)).toEqual(['Power: A, B', 'Tanks:']);
});
