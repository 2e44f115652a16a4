import { GUTTER } from '../../config/layout';
import { usePagePadding } from './usePagePadding';

/** The hero's side padding, which lines its content up with the page below. */
export function useHeroInset() {
  return usePagePadding().paddingHorizontal - GUTTER;
}
