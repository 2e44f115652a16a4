import { infoOf, isAbsent, isPortalOnly } from '../../utils/catalog';
import { nameDevices } from '../../utils/deviceName';
import { presenceOf } from '../../utils/samples';
import { panelLevel } from '../../utils/thresholds';
import { createSelector } from '../createSelector';
import { selectCatalog } from '../slices/catalogs';
import { selectPanelsByReading } from '../slices/dashboards';
import { selectHeldLevel } from '../slices/levels';

/** The readings that the dashboard and the open screens need. */
export const selectWatchedIds = createSelector(
  [selectPanelsByReading, state => state.session.watches],
  (panelsByReading, watches) => [
    ...new Set([...panelsByReading.keys(), ...Object.values(watches).flat()]),
  ],
);

/** Watched readings that the feed will never bring. */
export const selectPortalOnlyIds = createSelector(
  [selectWatchedIds, selectCatalog],
  (ids, catalog) => ids.filter(id => isPortalOnly(catalog, id)),
);

export const selectDeviceNames = createSelector(selectCatalog, catalog =>
  nameDevices(Object.values(catalog.devices)),
);

const selectInfoCache = createSelector(selectCatalog, () => new Map());

/** `describeReading` for the active installation, the same object until a rescan. */
export function selectInfo(state, readingId) {
  const cache = selectInfoCache(state);
  if (!cache.has(readingId)) {
    cache.set(readingId, infoOf(selectCatalog(state), readingId));
  }
  return cache.get(readingId);
}

/** A reading's latest sample, from this run or else from the last. */
export function selectSample(state, readingId) {
  return (
    state.live.samples[readingId] ??
    state.lastValues[state.connection.activeId]?.samples[readingId]
  );
}

/**
 * A reading as it may be shown: `{info, value, presence, measuredAt}`.
 * `measuredAt` is null for a value that is live, which has no age.
 */
export function selectReading(state, readingId) {
  const sample = selectSample(state, readingId);
  const presence = presenceOf(
    sample,
    isAbsent(selectCatalog(state), readingId),
  );
  const hasValue = presence === 'current' || presence === 'outOfDate';
  return {
    info: selectInfo(state, readingId),
    value: hasValue ? sample.value : null,
    presence,
    measuredAt: hasValue && sample.via !== 'feed' ? sample.at : null,
  };
}

/** `selectReading` with the panel's `level`, which is null without a value. */
export function selectPanelReading(state, panel) {
  const reading = selectReading(state, panel.readingId);
  const held = selectHeldLevel(state, panel.id);
  const level = panelLevel(panel, reading.info, reading.value, held);
  return { ...reading, level };
}
