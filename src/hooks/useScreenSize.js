import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 480;
const TABLET_FROM = 600;

/** `isShort` is a phone held sideways. */
export function useScreenSize() {
  const { width, height } = useWindowDimensions();
  return {
    isShort: height < SHORT_BELOW,
    isTablet: Math.min(width, height) >= TABLET_FROM,
  };
}
