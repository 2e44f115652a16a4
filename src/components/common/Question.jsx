import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal, Text, useTheme } from 'react-native-paper';
import ActionButton from './ActionButton';

/**
 * Asks before something is done. Render it while the question is open.
 * `answers` is `[{label, onPress, destructive}]`.
 */
export default function Question({
  title,
  message,
  answers,
  cancelLabel = 'Cancel',
  onCancel,
}) {
  const { colors } = useTheme();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {message ? <Text variant="bodyMedium">{message}</Text> : null}
          {answers.map(({ label, onPress, destructive }, index) => (
            <ActionButton
              key={index}
              mode="contained-tonal"
              buttonColor={destructive ? colors.criticalSurface : undefined}
              textColor={destructive ? colors.critical : undefined}
              onPress={onPress}
            >
              {label}
            </ActionButton>
          ))}
          <ActionButton mode="text" onPress={onCancel}>
            {cancelLabel}
          </ActionButton>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
  },
  content: { paddingHorizontal: 24, paddingBottom: 12, gap: 12 },
});
