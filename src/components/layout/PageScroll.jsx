import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '../../config/layout';
import { usePagePadding } from '../../hooks/layout/usePagePadding';

/** A page's scrolling body, with a gap between its children. */
export default function PageScroll({ maxWidth, ...props }) {
  const padding = usePagePadding(maxWidth);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP },
});
