import { StyleSheet, View } from 'react-native';
import {
  colors,
  maxFontScales,
  radii,
  spacing,
  touchTargets,
} from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** A neutral notice. Nothing in the app alarms. */
export function Banner({ icon, message, action }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, !isLargeText && styles.row]}
    >
      {!isLargeText && <Icon name={icon} size={20} color="textSecondary" />}
      <AppText
        maxFontSizeMultiplier={maxFontScales.limited}
        style={[styles.message, !isLargeText && styles.fill]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText
            variant="bodyStrong"
            color="accent"
            maxFontSizeMultiplier={maxFontScales.limited}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { paddingVertical: 12 },
  fill: { flex: 1 },
  action: { justifyContent: 'center' },
});
