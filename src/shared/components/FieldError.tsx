import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { maxFontScales } from '../constants/theme';
import { AppText } from './AppText';

type Props = { message: string; align?: 'left' | 'center' };

export function FieldError({ message, align }: Props) {
  // Neither phone's screen reader speaks an `alert` when it appears.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText
      role="alert"
      variant="caption"
      color="caution"
      align={align}
      maxFontSizeMultiplier={maxFontScales.limited}
    >
      {message}
    </AppText>
  );
}
