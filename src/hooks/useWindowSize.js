import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Large text makes a window narrow too. */
export function useIsNarrowWindow() {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH;
}

export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
