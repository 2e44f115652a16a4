import fc from 'fast-check';
import { PANEL_COLOURS } from '../src/config/panelColours';
import { PANEL_KINDS } from '../src/config/panelKinds';
import { sectionNameKey } from '../src/utils/sectionName';
import { aPanel } from './panels';

/**
 * A dashboard from `{sectionName: [panel]}`, where a panel is its label or its
 * fields. Names and labels serve as ids.
 */
export function aDashboard(outline, columns = 2) {
  const panelIn = sectionId => entry => {
    const fields = typeof entry === 'string' ? { label: entry } : entry;
    const panel = aPanel({ ...fields, sectionId });
    return { ...panel, id: panel.label };
  };
  return {
    columns,
    sections: Object.keys(outline).map(name => ({
      id: name,
      name,
      collapsed: false,
    })),
    panels: Object.entries(outline).flatMap(([name, entries]) =>
      entries.map(panelIn(name)),
    ),
  };
}

/** `['Tanks: Water, Diesel', ...]`: what is where, in order. */
export function outlineOf(dashboard) {
  return withoutIds(dashboard).sections.map(({ name, panels }) =>
    `${name}: ${panels.map(({ label }) => label).join(', ')}`.trim(),
  );
}

/** All of a dashboard that an owner can see or set. */
export function withoutIds({ columns, sections, panels }) {
  return {
    columns,
    sections: sections.map(({ id, ...section }) => ({
      ...section,
      panels: panels
        .filter(({ sectionId }) => sectionId === id)
        .map(panel => ({ ...panel, id: null, sectionId: null })),
    })),
  };
}

const anyName = fc
  .oneof(
    fc.string({ maxLength: 40 }),
    fc.string({ unit: 'binary', maxLength: 20 }),
    fc.constantFrom('END DRIFTWATT BACKUP', '__proto__', '*Kühl_box* “2” 🔋'),
  )
  .map(text => text.replace(/\s+/g, ' ').trim())
  .filter(Boolean);

const risingLimits = count =>
  fc
    .uniqueArray(fc.integer(), { minLength: count, maxLength: count })
    .map(numbers => numbers.map(number => number / 7).sort((a, b) => a - b));

const anyThresholds = fc
  .tuple(
    risingLimits(4),
    fc.subarray(['critLow', 'warnLow', 'warnHigh', 'critHigh']),
  )
  .map(([limits, fields]) =>
    Object.fromEntries(fields.map((field, index) => [field, limits[index]])),
  );

/** An arbitrary valid panel of one of these readings, in no section. */
export function anyPanel(readingIds) {
  const fields = fc.record({
    id: fc.uuid(),
    readingId: fc.constantFrom(...readingIds),
    kind: fc.constantFrom(...PANEL_KINDS.map(({ kind }) => kind)),
    label: anyName,
    unit: fc.constantFrom('', '%', '°F', 'US gal', 'm³'),
    decimals: fc.nat(3),
    colour: fc.constantFrom(...PANEL_COLOURS.map(({ hex }) => hex)),
    alertStates: fc.uniqueArray(fc.nat(255), { maxLength: 3 }),
    holdSeconds: fc.nat(300),
    alertEnabled: fc.boolean(),
    favourite: fc.boolean(),
  });
  return fc
    .tuple(fields, risingLimits(2), anyThresholds)
    .map(([own, [min, max], thresholds]) =>
      aPanel({ ...own, min, max, ...thresholds }),
    );
}

/** An arbitrary valid dashboard of these readings. */
export function anyDashboard(readingIds) {
  const section = fc.record({ name: anyName, collapsed: fc.boolean() });
  return fc
    .tuple(
      fc.constantFrom(1, 2),
      fc.uniqueArray(section, {
        minLength: 1,
        selector: ({ name }) => sectionNameKey(name),
      }),
      fc.array(fc.tuple(anyPanel(readingIds), fc.nat())),
    )
    .map(([columns, sections, placed]) => ({
      columns,
      sections: sections.map((each, index) => ({ ...each, id: `s${index}` })),
      panels: placed.map(([panel, place], index) => ({
        ...panel,
        id: `p${index}`,
        sectionId: `s${place % sections.length}`,
      })),
    }));
}
