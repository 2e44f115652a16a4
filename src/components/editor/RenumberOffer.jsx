import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDeviceNames } from '../../store/selectors/readings';
import { countOf } from '../../utils/countOf';
import { splitReadingId } from '../../utils/readingId';
import Notice from '../common/Notice';
import Question from '../common/Question';

const numberOf = deviceId => splitReadingId(deviceId).instance;

/** Offers to move every Unavailable panel of a device to its new number. */
export default function RenumberOffer({
  lostDeviceId,
  renumbering,
  onConfirm,
}) {
  const { deviceId, panels } = renumbering;
  const name = useSelector(state => selectDeviceNames(state)[deviceId]);
  const [isAsking, setIsAsking] = useState(false);
  const action = `Relink ${countOf(panels.length, 'panel')}`;
  const labels = panels.map(({ label }) => `“${label}”`).join(', ');

  function confirm() {
    setIsAsking(false);
    onConfirm(renumbering);
  }

  return (
    <>
      <Notice tone="warning" action={action} onAction={() => setIsAsking(true)}>
        Device {numberOf(lostDeviceId)} is gone. It may have come back as device{' '}
        {numberOf(deviceId)}, “{name}”.
      </Notice>
      {isAsking && (
        <Question
          title={`${action}?`}
          message={`${labels} will read from “${name}”, with the same limits and alerts.`}
          answers={[{ label: 'Relink', onPress: confirm }]}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
