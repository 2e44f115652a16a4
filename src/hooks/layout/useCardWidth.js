import { useWindowDimensions } from 'react-native';
import { GUTTER } from '../../config/layout';
import { usePagePadding } from './usePagePadding';

/** The width inside a card that spans the page. */
export function useCardWidth() {
  const { width } = useWindowDimensions();
  const { paddingHorizontal } = usePagePadding();
  return width - 2 * (paddingHorizontal + GUTTER);
}
