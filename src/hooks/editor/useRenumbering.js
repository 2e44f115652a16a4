import { shallowEqual, useSelector } from 'react-redux';
import { selectReading } from '../../store/selectors/readings';
import { selectCatalog } from '../../store/slices/catalogs';
import { selectPanels } from '../../store/slices/dashboards';
import { findRenumbering } from '../../utils/relink';

function selectLostPanels(state, deviceId) {
  return selectPanels(state).filter(
    panel =>
      panel.deviceId === deviceId &&
      selectReading(state, panel.readingId).presence === 'unavailable',
  );
}

/** Whether a stored panel `isLost`, and its `renumbering` if its device seems to have moved. */
export function useRenumbering(panel, chosenId) {
  const catalog = useSelector(selectCatalog);
  const panels = useSelector(selectPanels);
  const lostPanels = useSelector(
    state => selectLostPanels(state, panel.deviceId),
    shallowEqual,
  );
  return {
    isLost: lostPanels.includes(panel),
    renumbering: findRenumbering({
      panel,
      chosenId,
      panels,
      catalog,
      lostPanels,
    }),
  };
}
