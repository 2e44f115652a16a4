import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TOUCH_TARGET } from '../../config/layout';
import { useFreshAlert } from '../../hooks/alerts/useFreshAlert';
import { useHeroInset } from '../../hooks/layout/useHeroInset';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';
import { STATE_LOOKS } from './stateLooks';

// The bar takes its room from the screen. A tap shows the alert at full size.
const MAX_TEXT_SCALE = 1.2;

/** An alert that has just fired. It stands below the screen, so it covers no button. */
export default function FreshAlertBar({ onOpen }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const inset = useHeroInset();
  const { notice, dismiss } = useFreshAlert();

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(
        `${notice.title}, ${notice.body}`,
      );
    }
  }, [notice]);

  if (!notice) {
    return null;
  }
  const { icon, ink, ground } = STATE_LOOKS[notice.level];
  const clear = { paddingBottom: bottom, paddingHorizontal: inset };
  const tint = { backgroundColor: colors[ground], borderColor: colors[ink] };

  function open() {
    dismiss();
    onOpen(notice.data);
  }

  return (
    <View style={[styles.bar, clear, tint]}>
      <Tappable testID="fresh-alert" onPress={open} style={styles.message}>
        <Glyph name={icon} size={26} color={colors[ink]} />
        <View style={styles.words}>
          <Text
            variant="titleSmall"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.title}
          >
            {notice.title}
          </Text>
          <Text
            variant="bodyMedium"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {notice.body}
          </Text>
        </View>
      </Tappable>
      <Tappable aria-label="Dismiss" onPress={dismiss} style={styles.dismiss}>
        <Glyph name="close" color={colors.onSurface} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 2 },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: GUTTER,
    gap: 10,
  },
  words: { flex: 1 },
  title: { fontWeight: '700' },
  dismiss: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET + 4,
  },
});
