import { panelsBySection } from './arrangement';

/**
 * A dashboard as the rows of a list: for each section `{type: 'heading',
 * section, panels}`, then its panels a row at a time, or one row of type
 * 'hint' when it has none. Rows of the same `type` can reuse each other's views.
 */
export function dashboardRows({ columns, sections, panels }) {
  if (panels.length === 0) {
    return [];
  }
  const panelsOf = panelsBySection({ sections, panels });
  return sections.flatMap(section => {
    const own = panelsOf.get(section.id);
    const heading = { type: 'heading', key: section.id, section, panels: own };
    if (section.collapsed) {
      return [heading];
    }
    return own.length > 0
      ? [heading, ...panelRows(own, columns)]
      : [heading, { type: 'hint', key: `hint/${section.id}` }];
  });
}

function panelRows(panels, columns) {
  return Array.from({ length: Math.ceil(panels.length / columns) }, (_, n) => {
    const row = panels.slice(n * columns, (n + 1) * columns);
    const type = row.map(({ kind }) => kind).join();
    return { type, key: `row/${row[0].id}`, panels: row };
  });
}
