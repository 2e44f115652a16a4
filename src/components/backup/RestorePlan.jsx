import { DateTime } from 'luxon';
import { useRestorePlan } from '../../hooks/backup/useRestorePlan';
import { describePlan } from '../../utils/backup/describePlan';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import EffectsCard from './EffectsCard';
import LinksCard from './LinksCard';

/** What a backup will do on the scanned installation, and the button that does it. */
export default function RestorePlan({ backup, values, onRestored }) {
  const {
    plan,
    replaced,
    isFromHere,
    toConfirm,
    links,
    namesHere,
    link,
    restore,
  } = useRestorePlan(backup, values);
  const origin = isFromHere ? 'this installation' : 'another installation';
  const day = DateTime.fromMillis(backup.savedAt).toLocaleString(
    DateTime.DATE_MED,
  );
  const hasLinks = toConfirm.length > 0;

  function restoreAndLeave() {
    restore();
    onRestored();
  }

  return (
    <>
      <Notice>
        A backup of {origin}, made on {day}. Nothing has changed yet.
      </Notice>
      {hasLinks && (
        <LinksCard
          toConfirm={toConfirm}
          links={links}
          namesHere={namesHere}
          onLink={link}
        />
      )}
      <EffectsCard effects={describePlan(plan, replaced)} />
      <ActionButton onPress={restoreAndLeave}>
        {hasLinks ? 'Confirm and restore' : 'Restore dashboard'}
      </ActionButton>
    </>
  );
}
