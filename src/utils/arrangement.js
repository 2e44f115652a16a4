import { groupBy } from './groupBy';

/** A map from each section's id to its panels, in order. */
export function panelsBySection({ sections, panels }) {
  const groups = groupBy(panels, panel => panel.sectionId);
  return new Map(sections.map(({ id }) => [id, groups.get(id) ?? []]));
}

/**
 * Where the item at `index` of `count` can go without a drag:
 * `[{name, label, to}]`, where `to` is its new index.
 */
export function stepsFrom(index, count) {
  return [
    { name: 'first', label: 'Move to the start', to: 0 },
    { name: 'earlier', label: 'Move earlier', to: index - 1 },
    { name: 'later', label: 'Move later', to: index + 1 },
    { name: 'last', label: 'Move to the end', to: count - 1 },
  ].filter(({ to }) => to !== index && to >= 0 && to < count);
}

/** The ids of `items`, with `id` moved to `index`. */
export function idsWithMoved(items, id, index) {
  const ids = items.map(item => item.id).filter(other => other !== id);
  ids.splice(index, 0, id);
  return ids;
}
