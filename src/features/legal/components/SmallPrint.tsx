import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { maxFontScales } from '../../../shared/constants/theme';
import { addLineBreakHints } from '../../../shared/utils/addLineBreakHints';

type Props = { title?: string; text: string };

/** Licence wording, whose longest words would not fit a small screen at the full text size. */
export function SmallPrint({ title, text }: Props) {
  return (
    <View accessible>
      {!!title && (
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={maxFontScales.limited}
        >
          {addLineBreakHints(title)}
        </AppText>
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.limited}
      >
        {addLineBreakHints(text)}
      </AppText>
    </View>
  );
}
