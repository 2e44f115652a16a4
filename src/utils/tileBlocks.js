import { panelsBySection } from './arrangement';

/**
 * A sortable grid mounts all its tiles at once, so a longer section is cut into
 * blocks of this many. It is even, to fill rows of two.
 */
const TILES_PER_BLOCK = 40;

/**
 * Lays the edit mode out, without measuring, as `[{key, section, panels, start,
 * total, top, height}]`. `start` is the first panel's place among the section's
 * `total`. `rowHeight` includes the gap below a row.
 */
export function layOutBlocks(dashboard, { headingHeight, rowHeight }) {
  const panelsOf = panelsBySection(dashboard);
  const blocks = [];
  let top = 0;
  for (const section of dashboard.sections) {
    const all = panelsOf.get(section.id);
    const total = all.length;
    for (let start = 0; start < Math.max(total, 1); start += TILES_PER_BLOCK) {
      const panels = all.slice(start, start + TILES_PER_BLOCK);
      const rows = Math.ceil(panels.length / dashboard.columns);
      const height = headingHeight + rows * rowHeight;
      const key = `${section.id}/${start}`;
      blocks.push({ key, section, panels, start, total, top, height });
      top += height;
    }
  }
  return blocks;
}

/** How far down a panel's tile starts, or 0 when there is no such panel. */
export function tileTop(
  blocks,
  panelId,
  { columns, headingHeight, rowHeight },
) {
  for (const { panels, top } of blocks) {
    const index = panels.findIndex(({ id }) => id === panelId);
    if (index >= 0) {
      return top + headingHeight + Math.floor(index / columns) * rowHeight;
    }
  }
  return 0;
}
