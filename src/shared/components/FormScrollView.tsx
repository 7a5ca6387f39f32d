import {
  createContext,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing, touchTargets } from '../constants/theme';

type Props = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

type ViewInstance = ComponentRef<typeof View>;
type FieldRef = RefObject<ViewInstance | null>;

/** A field registers its ref here on focus, which with `autoFocus` can precede the ref's value. */
export const FocusedFieldContext =
  createContext<RefObject<FieldRef | null> | null>(null);

/** Room for a submit button under the field. */
const FIELD_MARGIN_BOTTOM = touchTargets.large + spacing.lg;

/** Keeps the focused field in view when the keyboard shrinks the viewport, which iOS does not. */
export function FormScrollView({ contentStyle, children }: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const focusedFieldRef = useRef<FieldRef>(null);

  function scrollToFocusedField({ nativeEvent }: LayoutChangeEvent) {
    const viewportHeight = nativeEvent.layout.height;
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottomAlignedY =
          top + height + FIELD_MARGIN_BOTTOM - viewportHeight;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, Math.min(top, bottomAlignedY)),
          animated: false,
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      onLayout={scrollToFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.grow, contentStyle]}
      >
        <FocusedFieldContext value={focusedFieldRef}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
