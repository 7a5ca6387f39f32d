import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A small pill for a secondary action. */
export function Chip({ icon, label, onPress, style }: Props) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.chip, style]}>
      <Icon name={icon} size={20} color="accent" />
      <AppText
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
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
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
