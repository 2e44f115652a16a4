import { View } from 'react-native';
import { Text } from 'react-native-paper';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import MutedText from '../common/MutedText';

/** Which reading the panel shows, and the way to another. */
export default function ReadingCard({ readingName, deviceName, onRelink }) {
  return (
    <Card title="Reading">
      <View>
        <Text variant="bodyLarge">{readingName}</Text>
        <MutedText>{deviceName}</MutedText>
      </View>
      <ActionButton
        mode="contained-tonal"
        icon="link-variant"
        onPress={onRelink}
      >
        Change reading
      </ActionButton>
    </Card>
  );
}
