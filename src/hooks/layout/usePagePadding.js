import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, READABLE_WIDTH } from '../../config/layout';

/** Padding that keeps a page's content clear of notches and the home bar, and centres it on a tablet. */
export function usePagePadding(maxWidth = READABLE_WIDTH) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const clear = GUTTER + Math.max(insets.left, insets.right);
  return {
    paddingHorizontal: Math.max(clear, (width - maxWidth) / 2),
    paddingTop: GUTTER,
    paddingBottom: GUTTER + insets.bottom,
  };
}
