import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import IconDisc from './IconDisc';
import MutedText from './MutedText';
import Title from './Title';

// On a shorter screen the icon would push what to do next out of sight.
const HEIGHT_FOR_ICON = 400;

/** Says why there is nothing to show. Its children are what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  const { colors } = useTheme();
  const { scaledHeight } = useScreenSize();
  const hasRoom = scaledHeight >= HEIGHT_FOR_ICON;

  return (
    <View style={styles.block}>
      {hasRoom && (
        <IconDisc
          name={icon}
          size={40}
          color={colors.secondary}
          diameter={84}
          ground={colors.surface}
          style={styles.disc}
        />
      )}
      <Title style={styles.words}>{title}</Title>
      <MutedText style={styles.words}>{message}</MutedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    paddingVertical: 16,
    gap: GAP,
  },
  disc: { marginTop: 16 },
  words: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', marginTop: 8, gap: GAP },
});
