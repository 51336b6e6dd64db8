import {useWindowDimensions} from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** @returns {boolean} Whether the window is narrow relative to the text size. */
export const useIsNarrowWindow = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
};
