import { StyleSheet, View } from 'react-native';
import { GAP } from '../../config/layout';
import { useSuggestDashboard } from '../../hooks/dashboard/useSuggestDashboard';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';
import Placeholder from '../common/Placeholder';

/** The two ways to a first panel: a suggested dashboard, or discovery. */
export default function EmptyDashboard({ onDiscover }) {
  const { suggest, isPending, error, foundNothing } = useSuggestDashboard();
  if (isPending) {
    return <Scanning />;
  }

  return (
    <EmptyState
      icon="gauge"
      title="No panels yet"
      message="One tap lays out your batteries, solar and tanks. You can change it all later."
    >
      {error && <Notice tone="warning">{error.message}</Notice>}
      {foundNothing && (
        <Notice>
          No battery, charger, tank or sensor is reporting a value. Discovery
          lists everything else.
        </Notice>
      )}
      <ActionButton onPress={suggest}>Suggest a dashboard</ActionButton>
      <ActionButton mode="outlined" onPress={onDiscover}>
        Add from discovery
      </ActionButton>
    </EmptyState>
  );
}

function Scanning() {
  return (
    <View style={styles.scanning}>
      <MutedText variant="titleMedium" accessibilityLiveRegion="polite">
        Finding your devices…
      </MutedText>
      <View style={styles.columns}>
        <View style={styles.column}>
          <Placeholder rows={3} height={160} />
        </View>
        <View aria-hidden style={styles.column}>
          <Placeholder rows={3} height={160} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanning: { paddingTop: 10, gap: 10 },
  columns: { flexDirection: 'row', gap: GAP },
  column: { flex: 1 },
});
