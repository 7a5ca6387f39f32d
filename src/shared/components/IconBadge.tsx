import { StyleSheet, View } from 'react-native';
import { radii, tints, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'accent', size = 44 }: Props) {
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: tints[tone] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
