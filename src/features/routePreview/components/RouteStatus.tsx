import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconBadge } from '../../../shared/components/IconBadge';
import {
  colors,
  maxFontScales,
  spacing,
} from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';

type Props = {
  message: string;
  /** Without it, a spinner shows. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** Stands in for the route's figures, at their height, so that the controls under it stay put. */
export function RouteStatus({ message, icon, action }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View role="status" aria-live="polite" style={styles.status}>
        {icon && !isLargeText && <IconBadge icon={icon} tone="textSecondary" />}
        {!icon && (
          <ActivityIndicator
            aria-label={message}
            size="large"
            color={colors.accent}
          />
        )}
        <AppText
          align="center"
          maxFontSizeMultiplier={maxFontScales.limited}
          color={icon ? 'text' : 'textSecondary'}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => action.onPress()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 170, justifyContent: 'center', paddingBottom: spacing.sm },
  status: { alignItems: 'center', gap: spacing.sm },
});
