import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether a small phone, or large text, leaves less than `minWidth` at the regular font size. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH) {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
