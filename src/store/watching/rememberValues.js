import { isLocation } from '../../utils/readingId';
import { unconfirmed } from '../../utils/samples';
import { selectSample } from '../selectors/readings';
import { selectMeasuredAt } from '../selectors/status';
import { selectInstallationId } from '../slices/connection';
import { selectPanelsByReading } from '../slices/dashboards';
import { valuesRemembered } from '../slices/lastValues';

/** Copies the dashboard's values to where they are stored. */
export function rememberValues() {
  return (dispatch, getState) => {
    const state = getState();
    const measuredAt = selectMeasuredAt(state);
    if (measuredAt === null) {
      return;
    }

    const samples = {};
    for (const id of selectPanelsByReading(state).keys()) {
      const sample = selectSample(state, id);
      if (sample && (state.settings.weatherEnabled || !isLocation(id))) {
        samples[id] = unconfirmed(sample, state.live.heardAt);
      }
    }
    const installationId = selectInstallationId(state);
    dispatch(valuesRemembered({ installationId, measuredAt, samples }));
  };
}
