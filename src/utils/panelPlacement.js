import { changeSection, isGeneral, savePanel } from './dashboardEdits';
import { exceedsGaugeLimit } from './gaugeLimit';

/** Beside the device's other panels, else in General, which is null until it is made. */
export function suggestSectionId({ sections, panels }, deviceId) {
  return (
    panels.find(panel => panel.deviceId === deviceId)?.sectionId ??
    sections.find(isGeneral)?.id ??
    null
  );
}

/**
 * Lays `fields` over the panel with their `id`, so the rest of it stays as it
 * is now. A new panel opens its section, where the owner will look for it.
 */
export function saveFields(dashboard, fields) {
  const stored = dashboard.panels.find(({ id }) => id === fields.id);
  if (stored) {
    return savePanel(dashboard, { ...stored, ...fields });
  }
  const opened = changeSection(dashboard, fields.sectionId, {
    collapsed: false,
  });
  return savePanel(opened, { ...fields, favourite: false });
}

/** `saveFields`, as a value panel when the free tier has no room for the gauge. */
export function saveFieldsForFree(dashboard, fields) {
  const saved = saveFields(dashboard, fields);
  return exceedsGaugeLimit(dashboard.panels, saved.panels, false)
    ? saveFields(dashboard, { ...fields, kind: 'value' })
    : saved;
}
