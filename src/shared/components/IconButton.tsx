import { StyleSheet } from 'react-native';
import {
  colors,
  radii,
  touchTargets,
  type ColorName,
} from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for buttons over the map. */
  variant?: 'raised' | 'overlay' | 'plain';
  size?: number;
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  size = touchTargets.minimum,
  color,
}: Props) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  raised: { backgroundColor: colors.surfaceRaised },
  overlay: {
    backgroundColor: colors.overlay,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: {},
});
