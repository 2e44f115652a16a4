import { useAlertPermission } from '../../hooks/alerts/useAlertPermission';
import { durationLabel } from '../../utils/formatValue';
import { canAlert } from '../../utils/panelOptions';
import AlertLimitsNote from '../alerts/AlertLimitsNote';
import Card from '../common/Card';
import LabelledChoices from '../common/LabelledChoices';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

const HOLD_SECONDS = [0, 30, 60, 300];

// A restored panel may bring a time of its own.
function holdChoices(current) {
  return [...new Set([...HOLD_SECONDS, current])]
    .sort((a, b) => a - b)
    .map(value => ({ value, label: value ? durationLabel(value) : 'None' }));
}

function nothingToAlertOn({ hasLimits, states }) {
  if (hasLimits) {
    return 'There is no limit to alert on. Set a warning or critical limit above.';
  }
  return states.length > 0
    ? 'There is no state to alert on. Tick one above.'
    : 'This reading has no limit or state to alert on.';
}

export default function AlertingCard({ form: { draft, options, change } }) {
  const { ask } = useAlertPermission();

  function switchAlerts(alertEnabled) {
    change({ alertEnabled });
    if (alertEnabled) {
      ask();
    }
  }

  return (
    <Card>
      <SwitchRow
        label="Alerts"
        description="Get a notification when this panel gets worse."
        value={draft.alertEnabled}
        onChange={switchAlerts}
      />
      {draft.alertEnabled && !canAlert(draft) && (
        <Notice tone="warning">{nothingToAlertOn(options)}</Notice>
      )}
      <AlertLimitsNote isOn={draft.alertEnabled} />
      {draft.alertEnabled && (
        <LabelledChoices
          label="Hold time"
          help="How long it must last before you are told. It keeps sloshing water and short peaks quiet."
          options={holdChoices(draft.holdSeconds)}
          value={draft.holdSeconds}
          onChange={holdSeconds => change({ holdSeconds })}
        />
      )}
    </Card>
  );
}
