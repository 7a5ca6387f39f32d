import type { ComponentProps } from 'react';
import { AppText } from '../../../shared/components/AppText';

type Props = ComponentProps<typeof AppText>;

/** Drive cannot scroll and its type is already large, so it scales less than other screens. */
const MAX_FONT_SIZE_MULTIPLIER = 1.25;

export function DriveText(props: Props) {
  return (
    <AppText maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER} {...props} />
  );
}
