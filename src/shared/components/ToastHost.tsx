import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toastStore';
import { colors, radii, spacing } from '../constants/theme';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 4000;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Banner icon="information-outline" message={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    borderRadius: radii.lg,
    boxShadow: `0 8px 24px ${colors.scrim}`,
    pointerEvents: 'none',
  },
});
