import { v4 as uuid } from 'uuid';
import { addSection } from './dashboardEdits';
import { fitGaugeLimit } from './gaugeLimit';
import { sectionNameKey } from './sectionName';

/**
 * Adds what `suggestDashboard` made to a dashboard. The owner's own panels stay
 * as they are, a section of the same name is used again, and no reading that
 * has a panel gets another.
 */
export function addSuggestions(dashboard, suggestions, unlimited) {
  const shown = new Set(dashboard.panels.map(({ readingId }) => readingId));
  const grown = suggestions
    .map(({ name, panels }) => ({
      name,
      panels: panels.filter(({ readingId }) => !shown.has(readingId)),
    }))
    .filter(({ panels }) => panels.length > 0)
    .reduce(addToSection, dashboard);

  const fitted = fitGaugeLimit(grown.panels, unlimited);
  const added = fitted.slice(dashboard.panels.length);
  return { ...grown, panels: [...dashboard.panels, ...added] };
}

function addToSection(dashboard, { name, panels }) {
  const existing = dashboard.sections.find(
    section => sectionNameKey(section.name) === sectionNameKey(name),
  );
  const sectionId = existing?.id ?? uuid();
  return {
    ...(existing ? dashboard : addSection(dashboard, { id: sectionId, name })),
    panels: [
      ...dashboard.panels,
      ...panels.map(panel => ({ ...panel, id: uuid(), sectionId })),
    ],
  };
}
