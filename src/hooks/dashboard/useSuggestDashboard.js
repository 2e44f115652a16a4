import { useMutation } from '@tanstack/react-query';
import { useStore } from 'react-redux';
import { selectCatalog } from '../../store/slices/catalogs';
import { editDashboard } from '../../store/slices/dashboards';
import { selectIsUnlimited } from '../../store/slices/entitlement';
import { addSuggestions } from '../../utils/addSuggestions';
import { suggestDashboard } from '../../utils/suggestDashboard';
import { useServices } from '../useRuntime';
import { useScan } from '../useScan';

/** `suggest()` scans the installation and fills the dashboard from what it has. */
export function useSuggestDashboard() {
  const store = useStore();
  const { haptics } = useServices();
  const { refetch } = useScan({ enabled: false });

  async function scanAndFill() {
    const scan = await refetch({ throwOnError: true, cancelRefetch: false });
    const state = store.getState();
    const system = { ...selectCatalog(state), values: scan.data.values };
    const suggestions = suggestDashboard(system, state.settings.units);
    if (suggestions.length > 0) {
      const unlimited = selectIsUnlimited(state);
      store.dispatch(
        editDashboard(old => addSuggestions(old, suggestions, unlimited)),
      );
      haptics.success();
    }
    return suggestions;
  }

  const { mutate, isPending, error, data } = useMutation({
    mutationFn: scanAndFill,
  });
  return {
    suggest: () => mutate(),
    isPending,
    error,
    foundNothing: data?.length === 0,
  };
}
