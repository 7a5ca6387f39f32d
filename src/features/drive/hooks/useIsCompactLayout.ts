import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short phone, and in landscape, where Drive must leave more room for the map. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
