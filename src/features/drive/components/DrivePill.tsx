import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import {
  radii,
  spacing,
  type ColorName,
} from '../../../shared/constants/theme';
import { DriveText } from './DriveText';
import { panelStyles } from './panelStyles';

type Props = { icon: IconName; iconColor: ColorName; text: string };

export function DrivePill({ icon, iconColor, text }: Props) {
  return (
    <View style={[panelStyles.overlay, styles.pill]}>
      <Icon name={icon} size={20} color={iconColor} />
      <DriveText variant="bodyStrong" style={styles.text}>
        {text}
      </DriveText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 12,
    paddingRight: 14,
    paddingVertical: 7,
    borderRadius: radii.lg,
  },
  text: { flexShrink: 1 },
});
