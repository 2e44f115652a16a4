import { array, boolean, number, object, string, ValidationError } from 'yup';
import { PANEL_KINDS } from '../config/panelKinds';
import { isListed, splitReadingId } from './readingId';
import { oneLine } from './text';
import { thresholdErrors } from './thresholds';

export const MAX_NAME_LENGTH = 40;
const MAX_UNIT_LENGTH = 16;
export const MAX_DECIMALS = 3;

const MAX_ID_LENGTH = 256;
const MAX_LIMIT = 1e12;
const MAX_HOLD_SECONDS = 3600;
const MAX_ALERT_STATES = 1000;

const line = () =>
  string().transform(text => (typeof text === 'string' ? oneLine(text) : text));

const name = () =>
  line().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

const limit = () =>
  number()
    .min(-MAX_LIMIT, 'This number is too large')
    .max(MAX_LIMIT, 'This number is too large');

const threshold = () => limit().nullable().defined();

function namesOwnDevice(deviceId, { parent: { readingId } }) {
  return isListed(readingId) && splitReadingId(readingId).deviceId === deviceId;
}

// Each fault is reported under its own field, so a form shows it there.
function hasOrderedLimits(panel, { path, createError }) {
  const errors = Object.entries(panel ? thresholdErrors(panel) : {}).map(
    ([field, message]) =>
      createError({ path: path ? `${path}.${field}` : field, message }),
  );
  return errors.length === 0 || new ValidationError(errors);
}

export const sectionNameSchema = name().required('Enter a name');

/**
 * A valid stored panel. Its range and thresholds are in its own `unit`, and
 * without a `sectionId` it is saved to General.
 */
export const panelSchema = object({
  id: string().required().max(MAX_ID_LENGTH),
  sectionId: string().nullable().defined().max(MAX_ID_LENGTH),
  readingId: string()
    .required()
    .test('listed', 'This is not a reading that can be shown', isListed),
  deviceId: string()
    .required()
    .test('own', 'This is not the reading’s device', namesOwnDevice),
  kind: string()
    .required()
    .oneOf(PANEL_KINDS.map(({ kind }) => kind)),
  label: name().required('Enter a label'),
  unit: line()
    .defined()
    .max(MAX_UNIT_LENGTH, `Use at most ${MAX_UNIT_LENGTH} characters`),
  decimals: number().required().integer().min(0).max(MAX_DECIMALS),
  colour: string()
    .required()
    .matches(/^#[0-9a-f]{6}$/i, 'A colour is written as #RRGGBB'),
  min: limit().required('Enter a minimum'),
  max: limit().required('Enter a maximum'),
  warnLow: threshold(),
  warnHigh: threshold(),
  critLow: threshold(),
  critHigh: threshold(),
  alertStates: array(number().required().integer())
    .required()
    .max(MAX_ALERT_STATES),
  holdSeconds: number().required().integer().min(0).max(MAX_HOLD_SECONDS),
  alertEnabled: boolean().required(),
  favourite: boolean().required(),
}).test('order', hasOrderedLimits);
