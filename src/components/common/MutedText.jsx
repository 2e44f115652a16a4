import { Text, useTheme } from 'react-native-paper';

export default function MutedText({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      variant="bodyMedium"
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}
