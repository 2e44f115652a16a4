import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import StorageProblemScreen from '../screens/Startup/StorageProblemScreen';
import { selectInstallationId } from '../store/slices/connection';
import ScreenStack from './ScreenStack';

/**
 * Waits for the stored data, then picks the first screen. Each sign-in and each
 * installation gets a new stack, so no screen outlives what it was showing.
 */
export default function Start() {
  const { colors } = useTheme();
  const storage = useSelector(state => state.session.storage);
  const signedInAt = useSelector(state => state.connection.verifiedAt);
  const installationId = useSelector(selectInstallationId);

  if (storage === 'opening') {
    return <View style={[styles.launch, { backgroundColor: colors.hero }]} />;
  }
  if (storage !== 'open') {
    return <StorageProblemScreen problem={storage} />;
  }
  return (
    <ScreenStack
      key={`${signedInAt}/${installationId}`}
      firstScreen={firstScreenFor(signedInAt, installationId)}
    />
  );
}

function firstScreenFor(signedInAt, installationId) {
  if (signedInAt === null) {
    return 'Connect';
  }
  return installationId === null ? 'Picker' : 'Dashboard';
}

const styles = StyleSheet.create({
  launch: { flex: 1 },
});
