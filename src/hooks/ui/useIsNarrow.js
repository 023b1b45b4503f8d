import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Whether a small phone, or large text, leaves too little width for the regular layout. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
