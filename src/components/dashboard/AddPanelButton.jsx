import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/layout';

export const ADD_BUTTON_SIZE = 56;

export default function AddPanelButton({ onPress }) {
  const { colors } = useTheme();
  const { right, bottom } = useSafeAreaInsets();
  return (
    <FAB
      icon="plus"
      accessibilityLabel="Add panel"
      customSize={ADD_BUTTON_SIZE}
      color={colors.onPrimary}
      onPress={onPress}
      style={[
        styles.button,
        { right, bottom, backgroundColor: colors.primary },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', margin: GUTTER },
});
