import { LOOKS } from '../../utils/panelWords';

/** The icon of each state of an alert, and its colours by their names in the theme. */
export const STATE_LOOKS = {
  warning: LOOKS.warning,
  critical: LOOKS.critical,
  cleared: { ...LOOKS.normal, ground: 'raised' },
  unconfirmed: LOOKS.outOfDate,
};
