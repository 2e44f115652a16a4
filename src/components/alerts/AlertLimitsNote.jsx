import MutedText from '../common/MutedText';
import BlockedNotice from './BlockedNotice';

/** What alerts cannot promise. With `isOn`, also whether the phone blocks them. */
export default function AlertLimitsNote({ isOn }) {
  return (
    <>
      <MutedText variant="bodySmall">
        Alerts are checked only while the app is open, or when the phone allows
        a background check. Those can be hours apart, so also set alarm rules in
        the VRM portal, which never sleeps.
      </MutedText>
      {isOn && <BlockedNotice />}
    </>
  );
}
