import { fitGaugeLimit } from './gaugeLimit';
import { distinctLabel } from './suggest/labels';
import { SECTIONS } from './suggest/sections';
import { hasValue } from './suggest/system';
import { suggestPanel } from './suggestPanel';

const KINDS_BY_HEIGHT = [['gaugeRing', 'gaugeArc'], ['gaugeBar'], ['value']];

/** Puts panels of one height next to each other, so that rows of two line up. */
const tallestFirst = panels =>
  KINDS_BY_HEIGHT.flatMap(kinds =>
    panels.filter(panel => kinds.includes(panel.kind)),
  );

function sectionPanels({ wanted, spare }, system, unitSettings) {
  const ids = wanted.filter(id => hasValue(system, id));
  const panels = ids.map(id => suggestPanel(id, system, unitSettings));
  const filler = spare.find(id => hasValue(system, id) && !ids.includes(id));
  return filler && ids.length % 2 === 1
    ? [
        ...panels,
        { ...suggestPanel(filler, system, unitSettings), kind: 'value' },
      ]
    : panels;
}

/** Applies the rules that span sections, and gives the panels by reading id. */
function settle(panels) {
  const mainCharge = panels.find(panel => panel.readingId.endsWith('/Soc'));
  const labels = new Set();
  const settled = new Map();
  for (const panel of fitGaugeLimit(panels, false)) {
    const label = distinctLabel(panel.label, labels);
    labels.add(label);
    settled.set(panel.readingId, {
      ...panel,
      label,
      favourite: panel.readingId === mainCharge?.readingId,
    });
  }
  return settled;
}

/**
 * `[{name, panels}]` for two columns, from what the installation has. It stays
 * within the free tier, and every alert is off.
 */
export function suggestDashboard(system, unitSettings) {
  const sections = SECTIONS.map(({ name, pick }) => ({
    name,
    panels: sectionPanels(pick(system), system, unitSettings),
  })).filter(({ panels }) => panels.length > 0);
  const settled = settle(sections.flatMap(({ panels }) => panels));
  return sections.map(({ name, panels }) => ({
    name,
    panels: tallestFirst(panels.map(panel => settled.get(panel.readingId))),
  }));
}
