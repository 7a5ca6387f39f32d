import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../shared/constants/theme';

export const panelStyles = StyleSheet.create({
  // Opaque, so that no line or marker shows through an instruction.
  overlay: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
