import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectInfo } from '../../store/selectors/readings';
import { selectCatalog } from '../../store/slices/catalogs';
import { panelOptions } from '../../utils/panelOptions';
import { suggestPanel } from '../../utils/suggestPanel';
import { useScan } from '../useScan';

function valuesOf(samples = {}) {
  return Object.fromEntries(
    Object.entries(samples)
      .filter(([, sample]) => !sample.isGone)
      .map(([id, sample]) => [id, sample.value]),
  );
}

/**
 * Gives `profileOf(readingId)`, which is `{info, suggestion, options}` from the
 * best values known at the time of the call. It starts no scan.
 */
export function useReadingProfile() {
  const store = useStore();
  const { data: scan } = useScan({ enabled: false });

  return useCallback(
    readingId => {
      const state = store.getState();
      const { devices, readings } = selectCatalog(state);
      const values = {
        ...valuesOf(state.lastValues[state.connection.activeId]?.samples),
        ...scan?.values,
        ...valuesOf(state.live.samples),
      };
      const system = { devices, readings, values };
      const info = selectInfo(state, readingId);
      const attribute = readings[readingId]?.attribute;
      return {
        info,
        suggestion: suggestPanel(readingId, system, state.settings.units),
        options: panelOptions(info, attribute, values[readingId]),
      };
    },
    [store, scan],
  );
}
