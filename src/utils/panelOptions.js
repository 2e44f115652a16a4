import { PANEL_KINDS } from '../config/panelKinds';
import { isGauge } from './gaugeLimit';
import { groupBy } from './groupBy';
import { hasHistory } from './hasHistory';
import { THRESHOLD_FIELDS } from './thresholds';
import { unitsOf } from './units';

/**
 * What a panel of this reading can be given. `value` settles whether a reading
 * that the app does not know is a number.
 */
export function panelOptions(info, attribute, value) {
  const { format, quantity } = info;
  const isWord = typeof value === 'string' || typeof value === 'boolean';
  const isNumber = format === 'number' || (format === 'any' && !isWord);
  const isAmount = isNumber || format === 'duration';
  const canDraw = kind =>
    isGauge(kind) ? isAmount : kind === 'value' || hasHistory(info, attribute);

  return {
    kinds: PANEL_KINDS.map(({ kind }) => kind).filter(canDraw),
    units: isNumber && quantity ? unitsOf(quantity) : [],
    hasFreeUnit: isNumber && !quantity,
    hasDecimals: isNumber,
    hasLimits: isAmount || format === 'coordinate',
    states: format === 'state' ? stateChoices(info.states) : [],
  };
}

/** `[{word, codes}]`, as several codes can share a word. */
function stateChoices(states) {
  const codesByWord = groupBy(
    Object.keys(states).map(Number),
    code => states[code],
  );
  return [...codesByWord].map(([word, codes]) => ({ word, codes }));
}

/** Whether any value could put the panel at warning or critical. */
export function canAlert(panel) {
  return (
    panel.alertStates.length > 0 ||
    THRESHOLD_FIELDS.some(field => Number.isFinite(panel[field]))
  );
}
