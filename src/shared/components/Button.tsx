import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  maxFontScales,
  spacing,
  touchTargets,
  type ColorName,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

const contentColors = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  text: 'accent',
} as const satisfies Record<string, ColorName>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: Props) {
  const color = contentColors[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={color} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'heading'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScales.limited}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // A pill on one line, without cutting into a label that wraps.
    borderRadius: 32,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: touchTargets.minimum },
  label: { flexShrink: 1 },
});
