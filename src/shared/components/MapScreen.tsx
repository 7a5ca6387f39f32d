import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';

type Props = {
  map: ReactNode;
  /** Floats over the top of the map, inside the safe area. */
  header: ReactNode;
  onHeaderLayout?: ViewProps['onLayout'];
  /** A `MapSheet`. */
  children: ReactNode;
};

/** The frame of a screen that has a full-size map behind a sheet. */
export function MapScreen({ map, header, onHeaderLayout, children }: Props) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left + spacing.md,
    paddingRight: insets.right + spacing.md,
  };
  return (
    <View style={styles.screen}>
      {map}
      <View onLayout={onHeaderLayout} style={[styles.header, safeArea]}>
        {header}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { marginBottom: 'auto', gap: spacing.sm, pointerEvents: 'box-none' },
});
