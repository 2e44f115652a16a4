import { v4 as uuid } from 'uuid';
import { idsWithMoved } from './arrangement';
import { sectionNameKey } from './sectionName';

/*
 * Edits of a dashboard, `{columns, sections, panels}`. Each returns a new one.
 * The order of the arrays is the order on screen.
 */

export const EMPTY_DASHBOARD = { columns: 2, sections: [], panels: [] };

/** The section that is made when a panel needs one. */
export const GENERAL_NAME = 'General';

/** Whether this is General, in whatever case the owner typed it. */
export function isGeneral(section) {
  return sectionNameKey(section.name) === sectionNameKey(GENERAL_NAME);
}

/** Adds the panel, or replaces the one with its id. */
export function savePanel(dashboard, panel) {
  const isNew = !dashboard.panels.some(({ id }) => id === panel.id);
  const panels = isNew
    ? [...dashboard.panels, panel]
    : dashboard.panels.map(old => (old.id === panel.id ? panel : old));
  return houseInGeneral({ ...dashboard, panels });
}

export function changePanel(dashboard, panelId, changes) {
  return { ...dashboard, panels: change(dashboard.panels, panelId, changes) };
}

export function deletePanel(dashboard, panelId) {
  return { ...dashboard, panels: without(dashboard.panels, panelId) };
}

/** Puts the panel last in another section. */
export function movePanel(dashboard, panelId, sectionId) {
  const panel = dashboard.panels.find(({ id }) => id === panelId);
  return panel
    ? savePanel(deletePanel(dashboard, panelId), { ...panel, sectionId })
    : dashboard;
}

/** Moves the panel to `index` among those of its section. */
export function placePanel(dashboard, panelId, index) {
  const moved = dashboard.panels.find(({ id }) => id === panelId);
  const siblings = dashboard.panels.filter(
    ({ sectionId }) => sectionId === moved?.sectionId,
  );
  const ids = idsWithMoved(siblings, panelId, index);
  return { ...dashboard, panels: reorder(dashboard.panels, ids) };
}

export function addSection(dashboard, { id, name }) {
  const section = { id, name, collapsed: false };
  return { ...dashboard, sections: [...dashboard.sections, section] };
}

/** Adds the section, or renames the one with its id. */
export function saveSection(dashboard, { id, name }) {
  return dashboard.sections.some(section => section.id === id)
    ? changeSection(dashboard, id, { name })
    : addSection(dashboard, { id, name });
}

export function changeSection(dashboard, sectionId, changes) {
  const sections = change(dashboard.sections, sectionId, changes);
  return { ...dashboard, sections };
}

export function placeSection(dashboard, sectionId, index) {
  const ids = idsWithMoved(dashboard.sections, sectionId, index);
  return { ...dashboard, sections: reorder(dashboard.sections, ids) };
}

/**
 * The section that takes over a deleted one's panels: General, which has no
 * `id` until it is made. General leaves its own to the first other, if any.
 */
export function heirOf({ sections }, sectionId) {
  const general = sections.find(isGeneral) ?? { id: null, name: GENERAL_NAME };
  return general.id === sectionId
    ? sections.find(({ id }) => id !== sectionId)
    : general;
}

/** The section's panels go last in its heir, unless `withPanels` deletes them too. */
export function deleteSection(dashboard, sectionId, { withPanels }) {
  const isInside = panel => panel.sectionId === sectionId;
  const heirId = heirOf(dashboard, sectionId)?.id;
  const others = dashboard.panels.filter(panel => !isInside(panel));
  const moved = dashboard.panels
    .filter(isInside)
    .map(panel => ({ ...panel, sectionId: heirId }));
  return houseInGeneral({
    ...dashboard,
    sections: without(dashboard.sections, sectionId),
    panels: withPanels ? others : [...others, ...moved],
  });
}

export function setColumns(dashboard, columns) {
  return { ...dashboard, columns };
}

// Moves every panel without a section to General.
function houseInGeneral(dashboard) {
  const { sections, panels } = dashboard;
  const sectionIds = new Set(sections.map(({ id }) => id));
  const isHoused = panel => sectionIds.has(panel.sectionId);
  if (panels.every(isHoused)) {
    return dashboard;
  }

  const existing = sections.find(isGeneral);
  const general = existing ?? { id: uuid(), name: GENERAL_NAME };
  return {
    ...(existing ? dashboard : addSection(dashboard, general)),
    panels: panels.map(panel =>
      isHoused(panel) ? panel : { ...panel, sectionId: general.id },
    ),
  };
}

function change(items, id, changes) {
  return items.map(item => (item.id === id ? { ...item, ...changes } : item));
}

function without(items, id) {
  return items.filter(item => item.id !== id);
}

// Puts the named items in this order, in the places that they hold now.
function reorder(items, ids) {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const named = new Set(ids.filter(id => itemsById.has(id)));
  const nextNamed = named.values();
  return items.map(item =>
    named.has(item.id) ? itemsById.get(nextNamed.next().value) : item,
  );
}
