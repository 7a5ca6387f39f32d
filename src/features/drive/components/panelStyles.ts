import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../shared/constants/theme';

export const panelStyles = StyleSheet.create({
  overlay: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
