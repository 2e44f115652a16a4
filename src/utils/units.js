import {
  BROKER_UNITS,
  DEFAULT_UNITS,
  DURATION_PANEL_UNIT,
  UNITS,
  UNIT_SPELLINGS,
} from '../config/units';
import { withoutDust } from './rounding';

const UNIT_BY_SPELLING = new Map([
  ...[...UNITS.keys()].map(unit => [unit.toLowerCase(), unit]),
  ...Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.map(spelling => [spelling, unit]),
  ),
]);

/** The units that a panel of this quantity can use. */
export function unitsOf(quantity) {
  if (quantity === 'duration') {
    return [DURATION_PANEL_UNIT];
  }
  return [...UNITS.keys()].filter(
    unit => UNITS.get(unit).quantity === quantity,
  );
}

/** The value is unchanged unless it is a number and the units share a quantity. */
export function convert(value, fromUnit, toUnit) {
  if (fromUnit === toUnit || !Number.isFinite(value)) {
    return value;
  }
  const from = UNITS.get(fromUnit);
  const to = UNITS.get(toUnit);
  if (!from || from.quantity !== to?.quantity) {
    return value;
  }
  const amount = (value - (from.zero ?? 0)) * from.size;
  return withoutDust(amount / to.size + (to.zero ?? 0));
}

/** From the broker's unit to a panel's. A free-text unit is only a label. */
export function toPanelUnit(value, info, panelUnit) {
  if (info.format === 'duration') {
    return convert(value, info.unit, DURATION_PANEL_UNIT);
  }
  return info.quantity ? convert(value, info.unit, panelUnit) : value;
}

/** The unit that a reading is shown in until the owner picks another. */
export function defaultUnit(info, unitSettings) {
  if (info.format === 'duration') {
    return DURATION_PANEL_UNIT;
  }
  return (
    unitSettings?.[info.quantity] ?? DEFAULT_UNITS[info.quantity] ?? info.unit
  );
}

/** The decimals that suit a reading in a unit: none for W, two for kW. */
export function defaultDecimals(info, unit) {
  const isConverted = info.quantity && unit !== info.unit;
  return (isConverted ? UNITS.get(unit)?.decimals : null) ?? info.decimals;
}

/** Our spelling of a unit that the portal wrote: "M3" is "m³". */
export function standardUnit(text) {
  const trimmed = (text ?? '').trim();
  return UNIT_BY_SPELLING.get(trimmed.toLowerCase()) ?? trimmed;
}

/**
 * A number from the portal in the broker's unit. Null when its own unit leaves
 * doubt: no number is better than a wrong one.
 */
export function toBaseUnit(number, portalUnit, info) {
  const unit = standardUnit(portalUnit);
  if (unit === info.unit || info.unit === '') {
    return number;
  }
  if (unit === '') {
    const isAmbiguous = info.quantity in BROKER_UNITS;
    return isAmbiguous ? null : number;
  }
  const isSameQuantity =
    info.quantity && UNITS.get(unit)?.quantity === info.quantity;
  return isSameQuantity ? convert(number, unit, info.unit) : null;
}
