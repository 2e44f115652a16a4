import { useState } from 'react';
import { useInstallationName } from '../useInstallationName';
import { useInstallationFix } from './useInstallationFix';
import { usePhoneFix } from './usePhoneFix';

/**
 * The `installation` and the `phone`, each as `{id, title, fix}`. `place` is the
 * chosen one of those that are `located`, else the first, if there is any.
 */
export function usePlaces(now) {
  const name = useInstallationName();
  const [chosenId, choose] = useState('installation');
  const installationFix = useInstallationFix(now);
  const { fix: phoneFix, retry } = usePhoneFix(now);

  const installation = {
    id: 'installation',
    title: name,
    fix: installationFix,
  };
  const phone = { id: 'phone', title: 'This phone', fix: phoneFix };
  const located = [installation, phone].filter(({ fix }) => fix.position);
  const place = located.find(({ id }) => id === chosenId) ?? located[0];

  return { installation, phone, located, place, choose, locatePhone: retry };
}
