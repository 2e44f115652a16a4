import { useState } from 'react';
import { deviceType, nameDevices } from '../../utils/deviceName';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import OptionRow from '../common/OptionRow';
import OptionSheet from '../common/OptionSheet';
import DeviceLink from './DeviceLink';

/** The device links that the owner confirms or changes before a restore. */
export default function LinksCard({ toConfirm, links, namesHere, onLink }) {
  const [choosing, setChoosing] = useState(null);
  const names = nameDevices(toConfirm.map(({ device }) => device));

  function option(targetId, label) {
    const deviceId = choosing.device.id;
    const isChosen = (links.get(deviceId) ?? null) === targetId;
    return (
      <OptionRow
        key={targetId}
        role="radio"
        aria-checked={isChosen}
        icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        label={label}
        onPress={() => {
          onLink({ deviceId, targetId });
          setChoosing(null);
        }}
      />
    );
  }

  return (
    <Card title="Check the links">
      <MutedText>
        Under each device of the backup is the one here that its panels will
        show. Tap to change it. Ranges and limits come across as they are, so
        check them where a voltage or a size differs.
      </MutedText>
      {toConfirm.map(({ device, candidates }) => (
        <DeviceLink
          key={device.id}
          icon={deviceType(device.service).icon}
          name={names[device.id]}
          targetName={namesHere[links.get(device.id)]}
          onPress={
            candidates.length > 0
              ? () => setChoosing({ device, candidates })
              : undefined
          }
        />
      ))}
      {choosing && (
        <OptionSheet
          title={`Link “${names[choosing.device.id]}” to`}
          onCancel={() => setChoosing(null)}
        >
          {choosing.candidates.map(({ id }) => option(id, namesHere[id]))}
          {option(null, 'Nothing: keep its panels as Unavailable')}
        </OptionSheet>
      )}
    </Card>
  );
}
