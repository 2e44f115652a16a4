import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Choices from '../common/Choices';
import MutedText from '../common/MutedText';

export default function LabelledChoices({ label, description, ...choices }) {
  return (
    <View style={styles.block}>
      <Text variant="titleMedium">{label}</Text>
      <Choices label={label} {...choices} />
      {description ? <MutedText>{description}</MutedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 8 },
});
