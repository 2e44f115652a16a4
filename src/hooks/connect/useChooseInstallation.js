import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { installationChosen } from '../../store/slices/connection';
import { rememberValues } from '../../store/watching/rememberValues';

/** Gives `choose(id)`, which first keeps the values of the installation it leaves. */
export function useChooseInstallation() {
  const dispatch = useDispatch();
  return useCallback(
    id => {
      dispatch(rememberValues());
      dispatch(installationChosen(id));
    },
    [dispatch],
  );
}
