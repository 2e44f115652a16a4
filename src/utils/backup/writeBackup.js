import { panelsBySection } from '../arrangement';
import { countOf } from '../countOf';
import { seal } from './envelope';
import { panelToRow } from './panelRows';

const HOW_TO_RESTORE =
  'To restore it, copy this whole message and paste it in Driftwatt under Settings, Backup.';

/**
 * The message that holds a dashboard. Of the installation it tells only the
 * `siteId` and what kinds of `devices` the panels show. Throws a `BackupError`
 * for a dashboard too large to restore.
 */
export function writeBackup({ dashboard, devices, siteId, savedAt }) {
  const panelsOf = panelsBySection(dashboard);
  const deviceIds = new Set(dashboard.panels.map(panel => panel.deviceId));
  const sealed = seal({
    siteId,
    savedAt,
    columns: dashboard.columns,
    devices: [...deviceIds].map(id => describeDevice(id, devices[id])),
    sections: dashboard.sections.map(({ id, name, collapsed }) => ({
      name,
      collapsed,
      rows: panelsOf.get(id).map(panelToRow),
    })),
  });
  const size = countOf(dashboard.panels.length, 'panel');
  return `A Driftwatt dashboard with ${size}. ${HOW_TO_RESTORE}\n\n${sealed}\n`;
}

function describeDevice(id, { kind, customName, productName } = {}) {
  return {
    id,
    kind: Number.isInteger(kind) ? kind : undefined,
    customName: customName || undefined,
    productName: productName || undefined,
  };
}
