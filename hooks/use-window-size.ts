import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 385;
const MIN_REGULAR_HEIGHT = 800;

/** Whether a small phone or large text leaves less room than the regular layout needs. */
export function useWindowSize(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
