import { Platform, type TextInputProps } from 'react-native';
import { colors } from './theme';

export const textInputAppearance = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textSecondary,
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
  // Android paints this at full opacity behind white text. iOS also uses it for the caret.
  selectionColor: Platform.OS === 'android' ? colors.accentDeep : colors.accent,
} as const satisfies TextInputProps;
