import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { TOUCH_TARGET } from '../../config/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectStatus } from '../../store/selectors/status';
import { STATUSES } from '../../utils/statusWords';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';
import StatusExplanation from './StatusExplanation';

/** The state of the connection. A tap explains it. */
export default function StatusPill() {
  const { colors } = useTheme();
  const { word, icon, ink } = STATUSES[useSelector(selectStatus)];
  const [isExplaining, setExplaining] = useState(false);
  useAnnouncement(word);
  const glass = {
    backgroundColor: colors.heroCard,
    borderColor: colors.heroOutline,
  };

  return (
    <>
      <Tappable
        testID="status-pill"
        accessibilityLabel={word}
        accessibilityHint="Explains the state of the connection"
        aria-live="polite"
        onPress={() => setExplaining(true)}
        style={styles.target}
      >
        <View style={[styles.pill, glass]}>
          <Glyph name={icon} size={16} color={colors[ink]} />
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={1.3}
            style={[styles.word, { color: colors[ink] }]}
          >
            {word}
          </Text>
        </View>
      </Tappable>
      {isExplaining && (
        <StatusExplanation title={word} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 3,
    gap: 6,
    borderWidth: 1,
    borderRadius: 20,
  },
  word: { fontWeight: '700' },
});
