import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../../test/openApp';

async function reopenWithSettings(text) {
  const phone = await openApp();
  await phone.restart(({ services }) =>
    services.storage.setItem('driftwatt/settings', text),
  );
}

test('a read that failed can be tried again', async () => {
  const phone = await openApp();
  await phone.restart(({ services }) =>
    services.storage.failNextRead('connection'),
  );

  await tap('Try again');

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  await reopenWithSettings('{"format":99,"data":{}}');

  expect(screen.getByText('Update Driftwatt')).toBeOnTheScreen();
});

test('an owner whose data is damaged can choose to start afresh', async () => {
  await reopenWithSettings('{"form');

  await tap('Start afresh');
  await tap('Delete everything');

  expect(screen.getByLabelText('Access token')).toBeOnTheScreen();
});
