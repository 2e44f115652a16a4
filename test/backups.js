import { changeLink, matchDevices } from '../src/utils/backup/deviceLinks';
import { planRestore } from '../src/utils/backup/planRestore';
import { readBackup } from '../src/utils/backup/readBackup';
import { writeBackup } from '../src/utils/backup/writeBackup';
import { EMPTY_CATALOG, mergeScan } from '../src/utils/catalog';
import { splitReadingId } from '../src/utils/readingId';

/** A scanned installation, from its readings and the facts of their devices. */
export function aSite(siteId, factsByReading) {
  const entries = Object.entries(factsByReading);
  const scan = {
    found: entries.map(([id]) => ({ id, source: 'broker' })),
    facts: entries.map(([id, facts]) => ({
      id: splitReadingId(id).deviceId,
      ...facts,
    })),
    completed: ['broker'],
    at: 0,
  };
  return { siteId, catalog: mergeScan(EMPTY_CATALOG, scan, []) };
}

export function backUp(dashboard, { siteId, catalog }) {
  return writeBackup({
    dashboard,
    devices: catalog.devices,
    siteId,
    savedAt: 0,
  });
}

/** The plan for restoring `text` on a site, after the owner's `choices` of links. */
export function planOn(
  { siteId, catalog },
  text,
  { unlimited = true, choices = [], values = {} } = {},
) {
  const backup = readBackup(text);
  const { links } = matchDevices(backup, { siteId, devices: catalog.devices });
  return planRestore(backup, choices.reduce(changeLink, links), {
    siteId,
    catalog,
    values,
    unlimited,
  });
}

/** What mail and chat apps do to a text. */
export const MANGLINGS = {
  'CRLF line ends': text => text.replace(/\n/g, '\r\n'),
  'lines joined into one': text => text.replace(/\n/g, ' '),
  'lines wrapped inside words': text => text.replace(/.{11}/g, '$&\n'),
  'stray spaces and tabs': text => text.replace(/\n/g, ' \t\n  '),
  'non-breaking spaces': text => text.replace(/ /g, '\u00A0'),
  'invisible break points': text => text.replace(/.{20}/g, '$&\u200B\u00AD'),
  'a reply’s quote marks': text => text.replace(/^/gm, '> '),
  'smart quotes around it': text => `“${text}”`,
  'markdown eating its marks': text => text.replace(/[*_~`]/g, ''),
  'a code fence around it': text => `\`\`\`\n${text}\n\`\`\``,
  'a greeting and a signature': text => `Hello,\n${text}\n-- \nBerth 12`,
  'a byte order mark': text => `\uFEFF${text}`,
  'lower case': text => text.toLowerCase(),
  'a second copy quoted below': text => `${text}\nYou wrote:\n${text}`,
};
