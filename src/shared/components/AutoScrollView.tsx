import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing, touchTargets } from '../constants/theme';

type Props = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

/** Sets the view that the enclosing `AutoScrollView` keeps visible, or clears it with null. */
export const ScrollTargetContext = createContext<
  ((targetRef: ViewRef | null) => void) | null
>(null);

/** Room for a submit button under the target. */
const TARGET_MARGIN_BOTTOM = touchTargets.large + spacing.lg;

/** Scrolls down to its target when that is set, and when the keyboard shrinks the viewport. */
export function AutoScrollView({ contentStyle, children }: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef: ViewRef = useRef(null);
  const targetRef = useRef<ViewRef>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollToTarget = useCallback(() => {
    const target = targetRef.current?.current;
    const viewport = viewportRef.current;
    if (!target || !contentRef.current || viewport.height === 0) {
      return;
    }
    target.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(
        top,
        top + height + TARGET_MARGIN_BOTTOM - viewport.height,
      );
      if (y > viewport.offsetY) {
        scrollViewRef.current?.scrollTo({ y, animated: false });
      }
    });
  }, []);

  const setTarget = useCallback(
    (nextTargetRef: ViewRef | null) => {
      targetRef.current = nextTargetRef;
      scrollToTarget();
    },
    [scrollToTarget],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToTarget();
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.grow, contentStyle]}
      >
        <ScrollTargetContext value={setTarget}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
