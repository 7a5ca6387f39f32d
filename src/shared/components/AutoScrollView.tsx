import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing, touchTargets } from '../constants/theme';
import { useLayoutHeight } from '../hooks/useLayoutHeight';

type Props = {
  style?: StyleProp<ViewStyle>;
  /** Added to `style` while the content is taller than the viewport. */
  overflowStyle?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

/** Sets the view that the enclosing `AutoScrollView` keeps visible, or clears it with null. */
export const ScrollTargetContext = createContext<
  ((targetRef: ViewRef | null) => void) | null
>(null);

/** Room for a submit button under the target. */
const TARGET_MARGIN_BOTTOM = touchTargets.large + spacing.lg;

/** Scrolls down to its target when that is set, when the keyboard shrinks the viewport and when the content grows. */
export function AutoScrollView({
  style,
  overflowStyle,
  contentStyle,
  children,
}: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef: ViewRef = useRef(null);
  const offsetYRef = useRef(0);
  const [targetRef, setTargetRef] = useState<ViewRef | null>(null);
  const [viewportHeight, handleViewportLayout] = useLayoutHeight();
  const [contentHeight, handleContentLayout] = useLayoutHeight();

  useEffect(() => {
    const target = targetRef?.current;
    if (!target || !contentRef.current || viewportHeight === 0) {
      return;
    }
    target.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(
        top,
        top + height + TARGET_MARGIN_BOTTOM - viewportHeight,
      );
      if (y > offsetYRef.current) {
        scrollViewRef.current?.scrollTo({ y, animated: false });
      }
    });
  }, [contentHeight, targetRef, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[style, contentHeight > viewportHeight && overflowStyle]}
      contentContainerStyle={styles.grow}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetYRef.current = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={Keyboard.dismiss}
      onLayout={handleViewportLayout}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.grow, contentStyle]}
        onLayout={handleContentLayout}
      >
        <ScrollTargetContext value={setTargetRef}>
          {children}
        </ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
