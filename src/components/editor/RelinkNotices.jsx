import { useRenumbering } from '../../hooks/editor/useRenumbering';
import Notice from '../common/Notice';
import LostReadingCard from './LostReadingCard';
import RenumberOffer from './RenumberOffer';

/** What the owner needs to know when a `stored` panel has lost or changed its reading. */
export default function RelinkNotices({ stored, form, onRelink, onRelinkAll }) {
  const chosenId = form.draft.readingId;
  const { isLost, renumbering } = useRenumbering(stored, chosenId);
  const isRelinked = chosenId !== stored.readingId;

  return (
    <>
      {renumbering && (
        <RenumberOffer
          lostDeviceId={stored.deviceId}
          renumbering={renumbering}
          onConfirm={onRelinkAll}
        />
      )}
      {isLost && !isRelinked && !renumbering && (
        <LostReadingCard onRelink={onRelink} />
      )}
      {isRelinked && (
        <Notice>
          {form.keepsLimits
            ? 'The panel has a new reading, and keeps its label and limits. Check that they still suit.'
            : 'The old limits do not suit this reading, so the label, unit and limits start afresh.'}
        </Notice>
      )}
    </>
  );
}
