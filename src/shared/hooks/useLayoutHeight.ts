import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, 0 until it is measured, and its `onLayout` handler. */
export function useLayoutHeight(): [
  number,
  (event: LayoutChangeEvent) => void,
] {
  const [height, setHeight] = useState(0);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    setHeight(Math.round(event.nativeEvent.layout.height));
  }, []);
  return [height, handleLayout];
}
