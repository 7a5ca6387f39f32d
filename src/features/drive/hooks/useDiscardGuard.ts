import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back any navigation that would drop unsaved changes, until the driver decides. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    keepChanges: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    /** Call before leaving, once the changes are saved or the drive is deleted. */
    bypassGuard() {
      isBypassedRef.current = true;
    },
  };
}
