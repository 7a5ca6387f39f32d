import { StyleSheet, View } from 'react-native';
import { maxFontScales, spacing } from '../constants/theme';
import { AppText } from './AppText';

type Props = { title: string; subtitle: string; align?: 'left' | 'center' };

/** A screen's large title and the line under it. */
export function ScreenIntro({ title, subtitle, align }: Props) {
  return (
    <View style={styles.intro}>
      <AppText
        role="heading"
        variant="largeTitle"
        align={align}
        maxFontSizeMultiplier={maxFontScales.limited}
      >
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        align={align}
        maxFontSizeMultiplier={maxFontScales.limited}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingBottom: spacing.sm },
});
