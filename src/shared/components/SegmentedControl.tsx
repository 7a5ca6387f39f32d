import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  description?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  description,
  options,
  value,
  onValueChange,
}: Props<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      <AppText>{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, isLargeText && styles.stacked]}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onValueChange(option.value)}
              style={[
                styles.segment,
                !isLargeText && styles.equalWidth,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {!!description && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.xl + 2,
    backgroundColor: colors.background,
  },
  stacked: { flexDirection: 'column' },
  segment: {
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.full,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.accent },
});
