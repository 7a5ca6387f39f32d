import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; text: string; color?: ColorName };

/** One line of small text behind an icon of the same colour. */
export function IconNote({ icon, text, color = 'textSecondary' }: Props) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
