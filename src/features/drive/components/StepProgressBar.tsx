import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';

type Props = {
  /** True when no row follows, so that the bar stays clear of the panel's corners. */
  isInset: boolean;
};

export function StepProgressBar({ isInset }: Props) {
  const percent = useDriveStore(view => Math.round(view.stepProgress * 100));
  return (
    <View style={[styles.track, isInset && styles.inset]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.border },
  inset: {
    marginHorizontal: 20,
    marginBottom: 12,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  fill: { height: 4, backgroundColor: colors.accent },
});
