import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

type Props = ViewProps & { isSelected?: boolean; hasPadding?: boolean };

export function Card({
  isSelected = false,
  hasPadding = true,
  style,
  ...viewProps
}: Props) {
  return (
    <View
      style={[
        styles.card,
        hasPadding && styles.padded,
        isSelected && styles.selected,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.borderSubtle,
    borderWidth: 1,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md },
  selected: {
    backgroundColor: colors.surfaceSelected,
    borderColor: colors.accent,
  },
});
