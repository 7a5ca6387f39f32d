import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The space to leave under a screen's last element, clear of the home indicator or the keyboard. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  // The keyboard covers the home indicator, but the safe-area insets do not change.
  const isKeyboardVisible = useIsKeyboardVisible();
  return isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.md);
}
