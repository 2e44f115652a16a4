import { StyleSheet, View } from 'react-native';
import { GAP } from '../../config/layout';

/** `Figure`s side by side, or one above the other at large text sizes. */
export default function Figures({ children }) {
  return <View style={styles.figures}>{children}</View>;
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
