import { SECOND } from '../config/constants';
import { PortalError } from './PortalError';

/** The objects in a reply's list. A reply without its list is unreadable. */
export function rowsOf(list) {
  if (!Array.isArray(list)) {
    throw new PortalError('unreadable');
  }
  return list.filter(row => row !== null && typeof row === 'object');
}

/** The portal sends numbers both as numbers and as text. */
export function numberOf(field) {
  const number = textOf(field) ? Number(field) : field;
  return Number.isFinite(number) ? number : null;
}

export function integerOf(field) {
  const number = numberOf(field);
  return Number.isSafeInteger(number) ? number : null;
}

export function textOf(field) {
  return (typeof field === 'string' && field.trim()) || null;
}

/** Unix seconds as milliseconds, on the phone's clock. */
export function timeOf(field, clockLag = 0) {
  const seconds = numberOf(field);
  return seconds > 0 ? seconds * SECOND - clockLag : null;
}
