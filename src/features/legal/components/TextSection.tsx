import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/constants/theme';

type Props = { heading: string; body?: string; children?: ReactNode };

export function TextSection({ heading, body, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      {body?.split('\n\n').map(paragraph => (
        <AppText key={paragraph} selectable color="textSecondary">
          {paragraph}
        </AppText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: 12,
    paddingTop: spacing.lg,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
  },
});
