import { v4 as uuid } from 'uuid';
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

/** Puts the named panels in this order, in the places that they hold now. */
export function orderPanels(dashboard, panelIds) {
  return { ...dashboard, panels: reorder(dashboard.panels, panelIds) };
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

export function orderSections(dashboard, sectionIds) {
  return { ...dashboard, sections: reorder(dashboard.sections, sectionIds) };
}

/** The section's panels move to General, unless `withPanels` deletes them too. */
export function deleteSection(dashboard, sectionId, { withPanels }) {
  return houseInGeneral({
    ...dashboard,
    sections: without(dashboard.sections, sectionId),
    panels: withPanels
      ? dashboard.panels.filter(panel => panel.sectionId !== sectionId)
      : dashboard.panels,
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

function reorder(items, ids) {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const named = new Set(ids.filter(id => itemsById.has(id)));
  const nextNamed = named.values();
  return items.map(item =>
    named.has(item.id) ? itemsById.get(nextNamed.next().value) : item,
  );
}
