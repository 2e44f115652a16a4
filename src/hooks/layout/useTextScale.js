import { useWindowDimensions } from 'react-native';

/** How much text has grown, where it may grow only to `maxScale`. */
export function useTextScale(maxScale) {
  return Math.min(useWindowDimensions().fontScale, maxScale);
}
