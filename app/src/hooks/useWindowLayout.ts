import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

/** The app's breakpoints. With `isLargeText`, content that is side by side stacks. */
export function useWindowLayout(): { isNarrow: boolean; isShort: boolean; isLargeText: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < NARROW_WINDOW_WIDTH,
    isShort: height / fontScale < SHORT_WINDOW_HEIGHT,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
