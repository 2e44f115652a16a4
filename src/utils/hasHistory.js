const CHARTED_FORMATS = ['number', 'duration', 'any'];

/** Whether the portal logs this reading as a number that a chart can show. */
export function hasHistory(info, attribute) {
  return (
    Boolean(attribute?.numeric) &&
    Number.isInteger(attribute.id) &&
    Number.isInteger(attribute.instance) &&
    CHARTED_FORMATS.includes(info.format)
  );
}
