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
      <View>
        <AppText>{label}</AppText>
        {!!description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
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
              style={[styles.segment, isSelected && styles.selected]}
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
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 12 },
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.xl + 2,
    backgroundColor: colors.background,
  },
  stacked: { flexDirection: 'column' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.accent },
});
