import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/layout';
import ActionButton from '../common/ActionButton';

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
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {children}
          <ActionButton mode="text" onPress={onCancel}>
            Cancel
          </ActionButton>
        </ScrollView>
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
  content: { paddingHorizontal: GUTTER + 4, paddingBottom: 8, gap: 8 },
});
