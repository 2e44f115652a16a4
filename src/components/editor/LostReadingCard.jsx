import { StyleSheet, View } from 'react-native';
import { useScan } from '../../hooks/useScan';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import MutedText from '../common/MutedText';
import Notice from '../common/Notice';

/** What to do about an Unavailable panel: look for its device, or pick another reading. */
export default function LostReadingCard({ onRelink }) {
  const { refetch, error, isFetching, isFetchedAfterMount } = useScan({
    enabled: false,
  });

  return (
    <Card title="This reading is gone">
      <MutedText>
        Its device may be off, or have a new number after a move to another
        port. Rescan to look for it, or relink the panel to another reading.
      </MutedText>
      {isFetchedAfterMount && !isFetching && (
        <Notice tone="warning">
          {error?.message ?? 'The scan found no clear match for this device.'}
        </Notice>
      )}
      <View style={styles.buttons}>
        <ActionButton
          mode="contained-tonal"
          icon="refresh"
          loading={isFetching}
          disabled={isFetching}
          onPress={() => refetch()}
          style={styles.button}
        >
          Rescan
        </ActionButton>
        <ActionButton
          mode="contained-tonal"
          icon="link-variant"
          onPress={onRelink}
          style={styles.button}
        >
          Relink
        </ActionButton>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
