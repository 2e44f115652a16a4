/** The icon of each state of an alert, and its colours by their names in the theme. */
export const STATE_LOOKS = {
  warning: { icon: 'alert', ink: 'warning', ground: 'warningSurface' },
  critical: {
    icon: 'alert-octagon',
    ink: 'critical',
    ground: 'criticalSurface',
  },
  cleared: { icon: 'check-circle', ink: 'good', ground: 'raised' },
  unconfirmed: {
    icon: 'clock-alert-outline',
    ink: 'outOfDate',
    ground: 'outOfDateSurface',
  },
};
