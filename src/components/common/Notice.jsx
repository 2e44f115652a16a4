import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, GAP } from '../../config/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { LOOKS } from '../../utils/panelWords';
import ActionButton from './ActionButton';
import Glyph from './Glyph';

const TONES = {
  info: { icon: 'information-outline', ink: 'primary', ground: 'surface' },
  good: LOOKS.normal,
  warning: LOOKS.warning,
  critical: LOOKS.critical,
};

/** An inline message, with at most one thing to do about it. */
export default function Notice({ tone = 'info', action, onAction, children }) {
  const { colors } = useTheme();
  const { icon, ink, ground } = TONES[tone];
  useAnnouncement(Children.toArray(children).join(''));

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.message}>
        <Glyph name={icon} color={colors[ink]} />
        <Text variant="bodyMedium" style={styles.text}>
          {children}
        </Text>
      </View>
      {action ? (
        <ActionButton mode="text" textColor={colors[ink]} onPress={onAction}>
          {action}
        </ActionButton>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: CARD_RADIUS,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    padding: GAP,
    gap: 10,
  },
  text: { flex: 1 },
});
