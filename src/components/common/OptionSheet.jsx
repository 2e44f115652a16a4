import { ScrollView, StyleSheet } from 'react-native';
import { Divider, Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/layout';
import ActionButton from './ActionButton';
import Title from './Title';

/** Options at the foot of the screen, under the thumb. Render it while it is open. */
export default function OptionSheet({ title, onCancel, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const ground = { backgroundColor: colors.raised, paddingBottom: bottom };

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        style={styles.atFoot}
        contentContainerStyle={[styles.sheet, ground]}
      >
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <Title>{title}</Title>
          {children}
        </ScrollView>
        <Divider />
        <ActionButton mode="text" onPress={onCancel} style={styles.cancel}>
          Cancel
        </ActionButton>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  atFoot: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    maxHeight: '88%',
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    paddingTop: 24,
  },
  content: { paddingHorizontal: GUTTER + 4, paddingBottom: GUTTER, gap: 8 },
  cancel: { marginHorizontal: GUTTER + 4, marginVertical: 8 },
});
