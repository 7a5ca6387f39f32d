import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, touchTargets } from '../constants/theme';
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
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={20} color="textSecondary" />
      <AppText style={styles.message}>{message}</AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: { justifyContent: 'center' },
});
