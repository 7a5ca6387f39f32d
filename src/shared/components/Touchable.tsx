import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { touchTargets } from '../constants/theme';

type Props = Omit<PressableProps, 'style' | 'aria-label'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a required label, a minimum size and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchTargets.minimum, minHeight: touchTargets.minimum },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
