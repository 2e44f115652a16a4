import { screen } from '@testing-library/react-native';
import { notified, setValue, SOC } from '../../test/alerts';
import { openApp, tap } from '../../test/openApp';
import { aPanel } from '../../test/panels';

test('8: a value below its warning shows on the panel, notifies and is logged', async () => {
  const phone = await openApp({
    panels: [aPanel({ warnLow: 30, alertEnabled: true })],
  });

  await setValue(phone, SOC, 28);

  expect(screen.getByTestId('panel')).toHaveAccessibleName(
    'House charge, 28 %, warning',
  );
  expect(notified(phone)).toEqual([expect.stringContaining('Warning · 28 %')]);

  await tap('More options');
  await tap(screen.getByRole('menuitem', { name: /^Alerts/ }));

  expect(screen.getByTestId('alert-entry')).toHaveAccessibleName(
    /House charge, 28 %, Warning/,
  );
});
