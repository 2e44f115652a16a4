import { Text, useTheme } from 'react-native-paper';
import ActionButton from './ActionButton';
import Popup from './Popup';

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
    <Popup title={title} onDismiss={onCancel}>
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
    </Popup>
  );
}
