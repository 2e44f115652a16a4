import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../hooks/useRuntime';
import { selectTokenProblem } from '../../store/selectors/status';
import { TOKEN_PROBLEMS } from '../../utils/statusWords';
import AlarmBanner from '../alerts/AlarmBanner';
import Notice from '../common/Notice';

/** Whatever needs the owner's attention, above the panels. */
export default function Banners({ onReconnect }) {
  const { saveNow } = useRuntime();
  const tokenProblem = useSelector(selectTokenProblem);
  const isUnsaved = useSelector(state => state.session.hasUnsavedChanges);
  const hasUnread = useSelector(state => state.session.hasUnreadRecords);

  return (
    <View style={styles.banners}>
      {tokenProblem && (
        <Notice tone="critical" action="Reconnect" onAction={onReconnect}>
          {TOKEN_PROBLEMS[tokenProblem]}, so values have stopped. Your dashboard
          is kept.
        </Notice>
      )}
      <AlarmBanner />
      {isUnsaved && (
        <Notice tone="warning" action="Try again" onAction={() => saveNow()}>
          Your latest changes could not be saved. This phone may be out of
          space.
        </Notice>
      )}
      {hasUnread && (
        <Notice tone="warning">
          Some saved data could not be read, and is left as it is. Your
          dashboard is safe. Restart Driftwatt to try again.
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { paddingTop: 8, gap: 8 },
});
