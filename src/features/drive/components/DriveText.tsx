import type { ComponentProps } from 'react';
import { AppText } from '../../../shared/components/AppText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

type Props = ComponentProps<typeof AppText>;

/** Drive cannot scroll and its type is already large, so it scales less than other screens. */
const MAX_FONT_SIZE_MULTIPLIER = 1.25;
/** Any larger, and the manoeuvre panel would cover the next junction on a short screen. */
const COMPACT_MAX_FONT_SIZE_MULTIPLIER = 1.1;

export function DriveText(props: Props) {
  const isCompact = useIsShortWindow();
  return (
    <AppText
      maxFontSizeMultiplier={
        isCompact ? COMPACT_MAX_FONT_SIZE_MULTIPLIER : MAX_FONT_SIZE_MULTIPLIER
      }
      {...props}
    />
  );
}
