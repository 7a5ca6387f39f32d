import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconColor?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A small pill for a secondary action. */
export function Chip({
  icon,
  label,
  onPress,
  iconColor = 'accent',
  isDisabled,
  style,
}: Props) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, style]}
    >
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
