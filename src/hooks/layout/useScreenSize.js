import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 480;
const TABLET_FROM = 600;

/**
 * `isShort` is a phone held sideways. `scaledWidth` and `scaledHeight` shrink
 * as the phone's text grows, so they say how much fits.
 */
export function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height < SHORT_BELOW,
    isTablet: Math.min(width, height) >= TABLET_FROM,
    scaledWidth: width / fontScale,
    scaledHeight: height / fontScale,
  };
}
