import { useCallback, useEffect } from 'react';
import { selectPanel } from '../../store/slices/dashboards';
import { useChooseInstallation } from '../connect/useChooseInstallation';
import { useRuntime } from '../useRuntime';

/**
 * Opens what a tapped notification is about, once the navigator `isReady`.
 * Returns the same `open(data)` for the in-app banner.
 */
export function useAlertTaps(navigation, isReady) {
  const { store, notifier, services } = useRuntime();
  const choose = useChooseInstallation();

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
        choose(installationId);
      }
    },
    [choose, navigation, notifier, store],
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
