import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Brand from './Brand';
import PageScroll from './PageScroll';

/** A page outside the navigator, for when the app cannot show its screens. */
export default function BarePage({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <Brand />
      <PageScroll>{children}</PageScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
