import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

type Props = { title: string; subtitle: string; align?: 'left' | 'center' };

/** Any larger, and the introduction would fill a small screen. */
const MAX_FONT_SIZE_MULTIPLIER = 1.5;

/** A screen's large title and the line under it. */
export function ScreenIntro({ title, subtitle, align }: Props) {
  return (
    <View style={styles.intro}>
      <AppText
        role="heading"
        variant="largeTitle"
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      >
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingBottom: spacing.sm },
});
