import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePagePadding } from '../../hooks/usePagePadding';
import ActionButton from '../common/ActionButton';

const PADDING = 10;

/** Keeps Save under the thumb: above the home bar, or above the keyboard. */
export default function SaveBar({ isAboveKeyboard, onSave }) {
  const { colors } = useTheme();
  const { paddingHorizontal } = usePagePadding();
  const { bottom } = useSafeAreaInsets();
  const frame = {
    paddingHorizontal,
    paddingBottom: PADDING + (isAboveKeyboard ? 0 : bottom),
    borderTopColor: colors.outlineVariant,
  };
  return (
    <View style={[styles.bar, frame]}>
      <ActionButton onPress={onSave}>Save</ActionButton>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: PADDING, borderTopWidth: StyleSheet.hairlineWidth },
});
