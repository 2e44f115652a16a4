import { array, boolean, number, object, string } from 'yup';
import { panelSchema, sectionNameSchema } from '../panelSchema';
import { splitReadingId } from '../readingId';
import { sectionNameKey } from '../sectionName';
import { BackupError } from './BackupError';
import { unseal } from './envelope';
import { rowToPanel } from './panelRows';

const LAST_DATE = 8.64e15;

const contentSchema = object({
  siteId: number().required(),
  savedAt: number().required().min(0).max(LAST_DATE),
  columns: number().required().oneOf([1, 2]),
  devices: array().required(),
  sections: array().required(),
}).required();

const deviceSchema = object({
  id: string().required(),
  kind: number().integer(),
  customName: string(),
  productName: string(),
}).required();

const sectionSchema = object({
  name: sectionNameSchema.matches(/\S/),
  collapsed: boolean().required(),
  rows: array()
    .required()
    .test(rows => rows?.every(Array.isArray)),
}).required();

/**
 * The backup in a pasted text: `{siteId, savedAt, devices, dashboard}`, with a
 * device for each that the panels show. Ids are only places in the backup.
 * Throws a `BackupError`.
 */
export function readBackup(text) {
  const content = check(contentSchema, unseal(text), 'Its heading');
  const sections = readSections(content.sections);
  const panels = content.sections.flatMap(({ rows }, index) =>
    readPanels(rows, sections[index]),
  );
  return {
    siteId: content.siteId,
    savedAt: content.savedAt,
    devices: readDevices(content.devices, panels),
    dashboard: { columns: content.columns, sections, panels },
  };
}

function readSections(entries) {
  const taken = new Set();
  return entries.map((entry, index) => {
    const place = `Section ${index + 1}`;
    const { name, collapsed } = check(sectionSchema, entry, place);
    if (taken.has(sectionNameKey(name))) {
      throw new BackupError('invalid', `Two sections are named “${name}”.`);
    }
    taken.add(sectionNameKey(name));
    return { id: String(index), name, collapsed };
  });
}

function readPanels(rows, section) {
  return rows.map((row, index) =>
    check(
      panelSchema,
      {
        id: `${section.id}.${index}`,
        sectionId: section.id,
        ...rowToPanel(row),
      },
      `Panel ${index + 1} in “${section.name}”`,
    ),
  );
}

function readDevices(entries, panels) {
  const described = new Map(
    entries
      .map((entry, index) => check(deviceSchema, entry, `Device ${index + 1}`))
      .map(device => [device.id, device]),
  );
  return [...new Set(panels.map(panel => panel.deviceId))].map(id => {
    const { service, instance } = splitReadingId(id);
    const { kind, customName, productName } = described.get(id) ?? {};
    return { id, service, instance, kind, customName, productName };
  });
}

// yup's own message would repeat the value, which may be of any length.
function check(schema, value, place) {
  try {
    return schema.validateSync(value, { strict: true });
  } catch (error) {
    const { path } = error.inner?.[0] ?? error;
    const fault = path ? `has a wrong “${path}”` : 'cannot be read';
    throw new BackupError('invalid', `${place} ${fault}.`);
  }
}
