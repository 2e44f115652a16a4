import { v4 as uuid } from 'uuid';
import { infoOf, isAbsent } from '../catalog';
import { fitGaugeLimit } from '../gaugeLimit';
import { splitReadingId } from '../readingId';
import { panelLevel } from '../thresholds';
import { hasPrivateLimits } from './panelRows';

/**
 * What restoring a backup with these `links` would give on a scanned
 * installation: the `dashboard`, and which of its panels are `turnedToValues`,
 * `unavailable`, `withoutLimits`, or `critical` at the scan's `values`.
 */
export function planRestore(
  backup,
  links,
  { siteId, catalog, values, unlimited },
) {
  // On its own installation, a device that is unplugged now may come back.
  const mayReturn = id => backup.siteId === siteId && !catalog.devices[id];
  const idHere = ({ id, service }, index) =>
    links.get(id) ?? (mayReturn(id) ? id : unlinkedId(service, index));
  const deviceIds = new Map(
    backup.devices.map((device, index) => [device.id, idHere(device, index)]),
  );

  const linked = backup.dashboard.panels.map(panel => {
    const deviceId = deviceIds.get(panel.deviceId);
    const { path } = splitReadingId(panel.readingId);
    return { ...panel, deviceId, readingId: deviceId + path };
  });
  const panels = fitGaugeLimit(linked, unlimited);

  return {
    dashboard: { ...backup.dashboard, panels },
    turnedToValues: panels.filter(
      ({ kind }, index) => kind !== linked[index].kind,
    ),
    unavailable: panels.filter(panel => isAbsent(catalog, panel.readingId)),
    withoutLimits: panels.filter(hasPrivateLimits),
    critical: panels.filter(panel => isCritical(panel, catalog, values)),
  };
}

function isCritical(panel, catalog, values) {
  const { readingId } = panel;
  const info = infoOf(catalog, readingId);
  return panelLevel(panel, info, values[readingId]) === 'critical';
}

/** With ids of its own, so that it inherits no alert state from what it replaces. */
export function withNewIds({ columns, sections, panels }) {
  const sectionIds = new Map(sections.map(({ id }) => [id, uuid()]));
  return {
    columns,
    sections: sections.map(section => ({
      ...section,
      id: sectionIds.get(section.id),
    })),
    panels: panels.map(panel => ({
      ...panel,
      id: uuid(),
      sectionId: sectionIds.get(panel.sectionId),
    })),
  };
}

// No gateway numbers a device like this, so no stranger can ever fill its panels.
function unlinkedId(service, index) {
  return `${service}/unlinked-${index + 1}`;
}
