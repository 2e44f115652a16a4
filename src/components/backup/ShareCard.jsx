import { Text } from 'react-native-paper';
import { useShareBackup } from '../../hooks/backup/useShareBackup';
import { describeSize } from '../../utils/backup/describePlan';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';

export default function ShareCard() {
  const { dashboard, share, problem } = useShareBackup();

  if (dashboard.sections.length === 0) {
    return (
      <Card title="Back up">
        <MutedText>
          This dashboard is empty. Once it has panels, you can share it from
          here.
        </MutedText>
      </Card>
    );
  }
  return (
    <Card title="Back up">
      <Text variant="bodyLarge">
        Your {describeSize(dashboard)}, as one message to keep in mail, chat or
        notes.
      </Text>
      <MutedText>It holds no token, e-mail address or position.</MutedText>
      {problem && <Notice tone="critical">{problem}</Notice>}
      <ActionButton icon="share-variant" onPress={share}>
        Share backup
      </ActionButton>
    </Card>
  );
}
