import { convertPanel } from './convertPanel';
import { MAX_NAME_LENGTH, panelSchema } from './panelSchema';
import { numberToText, parseNumber } from './parseNumber';
import { LIMIT_FIELDS, THRESHOLD_FIELDS, thresholdErrors } from './thresholds';
import { convert } from './units';

/*
 * The editor's form values are a panel without `id` and `favourite`, whose
 * range and thresholds are text.
 */

const eachOf = (fields, valueOf) =>
  Object.fromEntries(fields.map(field => [field, valueOf(field)]));

function typedNumber(text) {
  const { value = NaN } = parseNumber(text);
  return value;
}

/** Casting the form's values gives the fields of a panel. */
export const panelFormSchema = panelSchema
  .omit(['id', 'favourite'])
  .shape(
    eachOf(LIMIT_FIELDS, field =>
      panelSchema.fields[field]
        .transform((_, text) => typedNumber(text))
        .typeError(({ originalValue }) => parseNumber(originalValue).error),
    ),
  );

export function toFormValues(panel) {
  return {
    ...eachOf(Object.keys(panelFormSchema.fields), field => panel[field]),
    ...eachOf(LIMIT_FIELDS, field => numberToText(panel[field])),
  };
}

/**
 * A panel that can be drawn from a form that is half filled in. Faulty
 * thresholds are left out, and a faulty range is that of `lastPanel`.
 */
export function toDraftPanel(values, lastPanel, info) {
  const typed = eachOf(
    LIMIT_FIELDS,
    field => parseNumber(values[field]).value ?? null,
  );
  const errors = thresholdErrors(typed);
  const { min, max } =
    errors.min || errors.max
      ? convertPanel(lastPanel, info, values.unit)
      : typed;
  return {
    ...values,
    ...eachOf(THRESHOLD_FIELDS, field => (errors[field] ? null : typed[field])),
    id: 'draft',
    favourite: false,
    label: values.label.trim() || info.name,
    min,
    max,
  };
}

/**
 * The `changes` that put the form in another unit. Hand the returned `origins`
 * to the next call: each field converts from what was last typed in it, so no
 * rounding adds up, and the way back gives the same text.
 */
export function convertForm(values, info, unit, lastOrigins = {}) {
  const fields = [...LIMIT_FIELDS, 'decimals'];
  const origins = eachOf(fields, field =>
    lastOrigins[field]?.shown === values[field]
      ? lastOrigins[field]
      : { typed: values[field], unit: values.unit },
  );
  const amounts = eachOf(LIMIT_FIELDS, field =>
    convert(
      typedNumber(origins[field].typed),
      origins[field].unit,
      values.unit,
    ),
  );
  const converted = convertPanel({ ...values, ...amounts }, info, unit);

  const shown = eachOf(fields, field => {
    if (origins[field].unit === unit || !Number.isFinite(converted[field])) {
      return origins[field].typed;
    }
    return field === 'decimals'
      ? converted.decimals
      : numberToText(converted[field]);
  });
  return {
    changes: { ...shown, unit },
    origins: eachOf(fields, field => ({
      ...origins[field],
      shown: shown[field],
    })),
  };
}

export function labelOfCopy(label) {
  const copy = `${label.trim()} copy`;
  return copy.length <= MAX_NAME_LENGTH ? copy : label;
}
