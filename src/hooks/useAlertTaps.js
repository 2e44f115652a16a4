import { useCallback, useEffect } from 'react';
import { installationChosen } from '../store/slices/connection';
import { selectPanel } from '../store/slices/dashboards';
import { rememberValues } from '../store/watching/rememberValues';
import { useRuntime } from './useRuntime';

/**
 * Opens what a tapped notification is about, once the navigator `isReady`.
 * Returns the same `open(data)` for the in-app banner.
 */
export function useAlertTaps(navigation, isReady) {
  const { store, notifier, services } = useRuntime();

  const open = useCallback(
    ({ installationId, panelId }) => {
      const state = store.getState();
      const { activeId, installations } = state.connection;
      if (installationId === activeId && selectPanel(state, panelId)) {
        navigation.navigate('PanelDetail', { panelId });
      } else if (installationId === activeId) {
        navigation.navigate('Alerts');
      } else if (installations.some(({ id }) => id === installationId)) {
        notifier.keepTap({ installationId, panelId });
        store.dispatch(rememberValues());
        store.dispatch(installationChosen(installationId));
      }
    },
    [navigation, notifier, store],
  );

  useEffect(() => {
    if (isReady) {
      const keptTap = notifier.takeTap();
      if (keptTap) {
        open(keptTap);
      }
      return services.notifications.onOpen(open);
    }
  }, [isReady, notifier, open, services]);

  return open;
}
