import { useIsCompactHeight } from './useIsCompactHeight';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Whether an open keyboard leaves room for only a field and its buttons. */
export function useIsCompactWithKeyboard(): boolean {
  const isCompact = useIsCompactHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isCompact && isKeyboardVisible;
}
