import { useContext, useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { ScrollTargetContext } from '../components/AutoScrollView';

/** Tracks an input's focus, and has the screen keep the view at `fieldRef` above the keyboard. */
export function useFieldFocus() {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<ComponentRef<typeof View>>(null);
  const setScrollTarget = useContext(ScrollTargetContext);

  function updateFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    setScrollTarget?.(hasFocus ? fieldRef : null);
  }

  return {
    isFocused,
    fieldRef,
    focusHandlers: {
      onFocus: () => updateFocus(true),
      onBlur: () => updateFocus(false),
    },
  };
}
