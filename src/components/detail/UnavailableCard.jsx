import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import MutedText from '../common/MutedText';

export default function UnavailableCard({ deviceName, onRelink }) {
  return (
    <Card title={`${deviceName} no longer reports this`}>
      <MutedText>
        If it is switched off or unplugged, the value returns with it. If it was
        replaced or moved to another port, point this panel at another reading.
      </MutedText>
      <ActionButton icon="link-variant" onPress={onRelink}>
        Relink panel
      </ActionButton>
    </Card>
  );
}
