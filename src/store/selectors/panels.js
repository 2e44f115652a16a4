import { formatValue } from '../../utils/formatValue';
import { gaugeFill } from '../../utils/gaugeScale';
import { isAlarming, lookOf, spokenPanel } from '../../utils/panelWords';
import { toPanelUnit } from '../../utils/units';
import { createSelector } from '../createSelector';
import { selectCatalog } from '../slices/catalogs';
import { selectHeldLevel } from '../slices/levels';
import { selectPanelReading, selectSample } from './readings';

/**
 * Makes the selector of all that one panel shows: `{condition, shown, fill,
 * spoken}`. The panel's parts share it, and each watches only its own field.
 */
export function createPanelSelector(panel) {
  let last = {};

  return state => {
    const sample = selectSample(state, panel.readingId);
    const catalog = selectCatalog(state);
    const held = selectHeldLevel(state, panel.id);
    if (
      sample !== last.sample ||
      catalog !== last.catalog ||
      held !== last.held
    ) {
      const view = panelView(panel, selectPanelReading(state, panel));
      last = { sample, catalog, held, view };
    }
    return last.view;
  };
}

function panelView(panel, reading) {
  const { info, presence, level, measuredAt } = reading;
  // No level means nothing to judge, such as text where a number belongs.
  const value = level === null ? null : reading.value;
  const { text, unit } = formatValue(value, info, panel);
  const amount = toPanelUnit(value, info, panel.unit);
  return {
    condition: { presence, level, measuredAt },
    // A lone degree sign is lost at a unit's size, so it joins the number.
    shown: unit === '°' ? { text: text + unit, unit: '' } : { text, unit },
    fill: Number.isFinite(amount)
      ? gaugeFill(amount, panel.min, panel.max)
      : null,
    spoken: spokenPanel(panel, reading),
  };
}

/**
 * Makes the selector of the worst `{presence, level}` among some panels, or
 * null when none is in trouble. Trouble that is current comes before trouble
 * that was last seen. A message costs nothing for the panels that are fine.
 */
export function createWorstSelector(panels) {
  const selectTroubled = createSelector(
    [state => state.levels[state.connection.activeId]],
    (held = {}) =>
      ['critical', 'warning']
        .flatMap(level => panels.filter(({ id }) => held[id]?.level === level))
        .map(createPanelSelector),
  );

  return state => {
    const troubled = selectTroubled(state);
    const selectWorst =
      troubled.find(select => isAlarming(lookOf(select(state).condition))) ??
      troubled[0];
    return selectWorst ? selectWorst(state).condition : null;
  };
}
