import { useMemo, type ReactNode } from 'react';
import { PanResponder, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { AutoScrollView } from './AutoScrollView';
import { Touchable } from './Touchable';

type Props = {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  handleLabel: string;
  maxHeight: `${number}%`;
  /** `header` and `footer` stay in place while the children scroll. */
  header?: ReactNode;
  footer?: ReactNode;
  onLayout: ViewProps['onLayout'];
  children: ReactNode;
};

const MIN_SWIPE_DISTANCE = 8;

/** A panel over the bottom of a map. Its handle takes a tap or a swipe. */
export function MapSheet({
  isExpanded,
  onExpandedChange,
  handleLabel,
  maxHeight,
  header,
  footer,
  onLayout,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dy }) =>
          Math.abs(dy) > MIN_SWIPE_DISTANCE,
        onPanResponderRelease: (_, { dy }) => onExpandedChange(dy < 0),
      }),
    [onExpandedChange],
  );
  const bounds = {
    maxHeight,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, 12),
  };

  return (
    <View onLayout={onLayout} style={[styles.sheet, bounds]}>
      {header && <View style={styles.header}>{header}</View>}
      <AutoScrollView
        // A fresh scroll position for each of the two states.
        key={String(isExpanded)}
        overflowStyle={!!footer && styles.divided}
        contentStyle={styles.content}
      >
        {children}
      </AutoScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={styles.handleArea} {...panHandlers}>
        <Touchable
          label={handleLabel}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.handle}
        >
          <View style={styles.grabber} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    paddingTop: 14,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  handleArea: { position: 'absolute', top: 0, alignSelf: 'center' },
  handle: { width: 96, alignItems: 'center', paddingTop: spacing.sm },
  grabber: {
    width: 44,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
});
