import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether a row with trailing controls has to give its icon's room to the text. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
