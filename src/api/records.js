import { describeReading } from '../utils/describeReading';
import { isListed } from '../utils/readingId';
import { isNamingReading } from '../utils/deviceFacts';
import { toBaseUnit } from '../utils/units';
import { integerOf, numberOf, rowsOf, textOf, timeOf } from './fields';
import { readingIdOf } from './recordIds';

/**
 * The portal's rows of latest values as `{id, value, at, attribute}`, with
 * values in the broker's units. Settings and gateway facts are left out.
 */
export function toRecords(rows, clockLag) {
  return rows.flatMap(row => {
    const id = readingIdOf(row);
    if (!id || !(isListed(id) || isNamingReading(id))) {
      return [];
    }
    const attribute = toAttribute(row);
    const value = toValue(row, describeReading(id, attribute), attribute.unit);
    return { id, value, at: timeOf(row.timestamp, clockLag), attribute };
  });
}

/** What a printf pattern such as `%.1F %%` leaves as its unit. */
export function unitOf(formatWithUnit) {
  return (textOf(formatWithUnit) ?? '')
    .replace(/%[\d.]*[a-z]/i, '')
    .replace('%%', '%')
    .trim();
}

function toAttribute(row) {
  const states = toStates(row.dataAttributeEnumValues);
  const isText = textOf(row.rawValue) && numberOf(row.rawValue) === null;
  return {
    id: integerOf(row.idDataAttribute),
    code: textOf(row.code),
    instance: integerOf(row.instance),
    description: textOf(row.description),
    unit: unitOf(row.formatWithUnit),
    numeric: !states && !isText,
    ...(states && { states }),
  };
}

function toStates(enumValues) {
  if (!Array.isArray(enumValues) || enumValues.length === 0) {
    return null;
  }
  return Object.fromEntries(
    rowsOf(enumValues).map(row => [row.valueEnum, textOf(row.nameEnum)]),
  );
}

function toValue(row, info, portalUnit) {
  const number = numberOf(row.rawValue);
  return number === null || info.format === 'text'
    ? textOf(row.rawValue)
    : toBaseUnit(number, portalUnit, info);
}
