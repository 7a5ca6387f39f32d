import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import {
  colors,
  radii,
  touchTargets,
  type ColorName,
} from '../../../shared/constants/theme';
import { panelStyles } from './panelStyles';

type Props = Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> & {
  icon: IconName;
  color?: ColorName;
  isHighlighted?: boolean;
  badgeIcon?: IconName;
};

/** A round button at Drive's larger target size. */
export function ControlButton({
  icon,
  color,
  isHighlighted = false,
  badgeIcon,
  ...touchableProps
}: Props) {
  return (
    <Touchable
      style={[
        panelStyles.circle,
        styles.button,
        isHighlighted && styles.highlighted,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={26} color={isHighlighted ? 'onAccent' : color} />
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon name={badgeIcon} size={13} color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.large,
    height: touchTargets.large,
    backgroundColor: colors.surfaceRaised,
  },
  highlighted: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
