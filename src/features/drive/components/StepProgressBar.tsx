import { StyleSheet, View } from 'react-native';
import { colors } from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';

export function StepProgressBar() {
  const percent = useDriveStore(view => Math.round(view.stepProgress * 100));
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.border },
  fill: { height: 4, backgroundColor: colors.accent },
});
