import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { POLL_SECONDS_CHOICES } from '../../config/constants';
import { GAP } from '../../config/layout';
import { useDataUsedToday } from '../../hooks/settings/useDataUsedToday';
import { useSetting } from '../../hooks/useSetting';
import { formatBytes } from '../../utils/formatBytes';
import Card from '../common/Card';
import LabelledChoices from '../common/LabelledChoices';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';
import SwitchRow from '../common/SwitchRow';

const INTERVALS = POLL_SECONDS_CHOICES.map(value => ({
  value,
  label: `${value} s`,
}));

export default function DataCard() {
  const [pollSeconds, setPollSeconds] = useSetting('pollSeconds');
  const [dataSaver, setDataSaver] = useSetting('dataSaver');
  const used = formatBytes(useDataUsedToday());

  return (
    <Card title="Data">
      <LabelledChoices
        label="Refresh interval"
        help="How often the portal is asked when there is no live feed."
        options={INTERVALS}
        value={pollSeconds}
        onChange={setPollSeconds}
      />
      <Divider />
      <SwitchRow
        label="Data saver"
        description="For a metered link. Asks for just the readings in use, every 20 s, so your installation does not upload every change. Values and alarms arrive later."
        value={dataSaver}
        onChange={setDataSaver}
      />
      <Divider />
      <View accessible style={styles.usage}>
        <View style={styles.usageWords}>
          <Text variant="titleMedium">Used today</Text>
          <MutedText>Roughly, by this app</MutedText>
        </View>
        <NumberText variant="headlineSmall">{used}</NumberText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  usage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
  },
  usageWords: { flexGrow: 1, flexShrink: 1 },
});
