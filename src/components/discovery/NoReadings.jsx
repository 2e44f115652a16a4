import { StyleSheet, View } from 'react-native';
import { GAP } from '../../config/layout';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import LoadFailure from '../common/LoadFailure';
import MutedText from '../common/MutedText';
import Placeholder from '../common/Placeholder';

/** Discovery before any reading is known: scanning, failed, or nothing found. */
export default function NoReadings({ isScanning, error, onRetry }) {
  if (isScanning) {
    return (
      <View style={styles.scanning}>
        <MutedText>Asking your installation what it can measure…</MutedText>
        <Placeholder rows={4} height={132} label="Scanning" />
      </View>
    );
  }
  if (error) {
    return (
      <LoadFailure
        title="The scan did not finish"
        message={error.message}
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon="radar"
      title="No readings found"
      message="Check that the gateway is switched on and connected to the portal."
    >
      <ActionButton onPress={onRetry}>Try again</ActionButton>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  scanning: { gap: GAP },
});
