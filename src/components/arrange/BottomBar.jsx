import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePagePadding } from '../../hooks/usePagePadding';
import ActionButton from '../common/ActionButton';

const PADDING = 10;

/** Undo and the screen's main `action`, where a thumb reaches them. */
export default function BottomBar({ action, onAction, onUndo }) {
  const { colors } = useTheme();
  const { paddingHorizontal } = usePagePadding();
  const { bottom } = useSafeAreaInsets();
  const frame = {
    paddingHorizontal,
    paddingBottom: PADDING + bottom,
    backgroundColor: colors.background,
    borderTopColor: colors.outlineVariant,
  };

  return (
    <View style={[styles.bar, frame]}>
      <ActionButton mode="text" icon="undo" disabled={!onUndo} onPress={onUndo}>
        Undo
      </ActionButton>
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
