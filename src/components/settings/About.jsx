import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { displayName, version } from '../../../app.json';
import { GAP } from '../../config/layout';
import MutedText from '../common/MutedText';

export default function About() {
  return (
    <View style={styles.block}>
      <Text variant="labelLarge">{`${displayName} ${version}`}</Text>
      <MutedText variant="bodySmall" style={styles.line}>
        Driftwatt is independent of Victron Energy.
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', padding: GAP, gap: 4 },
  line: { textAlign: 'center' },
});
