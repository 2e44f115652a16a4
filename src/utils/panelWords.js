import { valueLabel } from './formatValue';
import { canAlert } from './panelOptions';

/** The word and icon of each look, and its colours by their names in the theme. */
export const LOOKS = {
  normal: {
    word: 'Normal',
    icon: 'check-circle',
    ink: 'good',
    ground: 'surface',
  },
  warning: {
    word: 'Warning',
    icon: 'alert',
    ink: 'warning',
    ground: 'warningSurface',
  },
  critical: {
    word: 'Critical',
    icon: 'alert-octagon',
    ink: 'critical',
    ground: 'criticalSurface',
  },
  noValue: {
    word: 'No value',
    icon: 'minus-circle-outline',
    ink: 'onSurfaceVariant',
    ground: 'surface',
  },
  upToDate: {
    word: 'Up to date',
    icon: 'access-point',
    ink: 'onSurfaceVariant',
    ground: 'surface',
  },
  outOfDate: greyed('Out of date', 'clock-alert-outline'),
  waiting: greyed('Waiting', 'timer-sand'),
  unavailable: greyed('Unavailable', 'link-variant-off'),
};

function greyed(word, icon) {
  return { word, icon, ink: 'outOfDate', ground: 'outOfDateSurface' };
}

/** The key in `LOOKS` for a reading. Only a current value shows its level. */
export function lookOf({ presence, level }) {
  return presence === 'current' ? (level ?? 'noValue') : presence;
}

/**
 * The key in `LOOKS` for the badge under a panel's value. Only a value that is
 * held to limits is called normal. Without limits a live value is up to date,
 * and a polled one has its age and no badge.
 */
export function badgeOf(panel, condition) {
  const look = lookOf(condition);
  if (look !== 'normal' || canAlert(panel)) {
    return look;
  }
  return condition.measuredAt ? null : 'upToDate';
}

/** Whether nobody vouches for the value, so that it is drawn without colour. */
export function isGreyed(look) {
  return LOOKS[look].ink === 'outOfDate';
}

/** Whether a look or a level is one that the owner should act on. */
export function isAlarming(look) {
  return look === 'warning' || look === 'critical';
}

/** A panel as a screen reader says it: "House charge, 28 %, warning". */
export function spokenPanel(panel, { info, value, presence, level }) {
  if (presence === 'unavailable') {
    return `${panel.label}, Unavailable`;
  }
  if (presence === 'waiting') {
    return `${panel.label}, waiting for a value`;
  }
  const shown = level === null ? 'no value' : valueLabel(value, info, panel);
  const state = isAlarming(level) ? `, ${level}` : '';
  const age = presence === 'outOfDate' ? ', out of date' : '';
  return `${panel.label}, ${shown}${state}${age}`;
}
