import { useContext, useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { FocusedFieldContext } from '../components/FormScrollView';

/** Tracks an input's focus, and has the screen keep the view at `fieldRef` above the keyboard. */
export function useFieldFocus() {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<ComponentRef<typeof View>>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);

  function updateFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    if (focusedFieldRef) {
      focusedFieldRef.current = hasFocus ? fieldRef : null;
    }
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
