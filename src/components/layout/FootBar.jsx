import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from '../../hooks/layout/useIsKeyboardOpen';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import ActionButton from '../common/ActionButton';

const PADDING = 10;

/**
 * Keeps a screen's main `action` under the thumb: above the home bar, or above
 * the keyboard. Its children stand before the button.
 */
export default function FootBar({ action, onAction, children }) {
  const { colors } = useTheme();
  const { paddingHorizontal } = usePagePadding();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const frame = {
    paddingHorizontal,
    paddingBottom: PADDING + (isKeyboardOpen ? 0 : bottom),
    backgroundColor: colors.background,
    borderTopColor: colors.outlineVariant,
  };

  return (
    <View style={[styles.bar, frame]}>
      {children}
      <ActionButton style={styles.main} onPress={onAction}>
        {action}
      </ActionButton>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: PADDING,
    gap: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  main: { flex: 1 },
});
