import { countOf } from '../countOf';
import { FREE_GAUGES_PER_DEVICE } from '../gaugeLimit';
import { shortList } from '../text';

const MAX_NAMED_PANELS = 12;

/** "18 panels in 5 sections". */
export function describeSize({ panels, sections }) {
  return `${countOf(panels.length, 'panel')} in ${countOf(sections.length, 'section')}`;
}

/**
 * What a restore does, in words: `[{effect, title, detail, panelNames}]`.
 * `replaced` is the dashboard that is there now.
 */
export function describePlan(plan, replaced) {
  const { dashboard, turnedToValues, unavailable, withoutLimits, critical } =
    plan;
  const alerting = dashboard.panels.filter(panel => panel.alertEnabled);

  return [
    {
      effect: 'adds',
      title: `Restores ${describeSize(dashboard)}`,
      detail:
        alerting.length > 0
          ? `Alerts are on for ${countOf(alerting.length, 'panel')}.`
          : 'Every alert is off.',
    },
    replaced.sections.length > 0 && {
      effect: 'replaces',
      title: `Replaces your ${describeSize(replaced)}`,
      detail: 'To keep a copy, cancel and share a backup first.',
    },
    critical.length > 0 && {
      effect: 'startsCritical',
      title: `Starts ${countOf(critical.length, 'panel')} as Critical`,
      detail:
        'Limits come across as they are. Check that they suit this installation.',
      panelNames: namePanels(critical),
    },
    turnedToValues.length > 0 && {
      effect: 'turnsToValues',
      title: `Shows ${countOf(turnedToValues.length, 'gauge')} as ${countOf(turnedToValues.length, 'value panel')}`,
      detail: `The free plan has ${FREE_GAUGES_PER_DEVICE} gauges for each device. Bought the upgrade? Restore the purchase in Settings first.`,
      panelNames: namePanels(turnedToValues),
    },
    unavailable.length > 0 && {
      effect: 'leavesUnavailable',
      title: `Keeps ${countOf(unavailable.length, 'panel')} as Unavailable`,
      detail:
        'Nothing here matches. You can point a panel at another reading later.',
      panelNames: namePanels(unavailable),
    },
    withoutLimits.length > 0 && {
      effect: 'dropsLimits',
      title: `Brings ${countOf(withoutLimits.length, 'position panel')} without limits`,
      detail: 'Limits would tell where you are, so a backup leaves them out.',
      panelNames: namePanels(withoutLimits),
    },
  ].filter(Boolean);
}

function namePanels(panels) {
  return shortList(
    panels.map(({ label }) => label),
    MAX_NAMED_PANELS,
  );
}
