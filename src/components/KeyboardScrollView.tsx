import {
  createContext,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { spacing } from '../theme';

/** The height below a focused field that should show: its suggestions, or the button that submits it. */
const HEIGHT_BELOW_FIELD = 140;

type FieldRef = RefObject<View | null>;

interface FocusTracker {
  trackFocus(field: FieldRef): void;
  trackBlur(field: FieldRef): void;
}

const FocusTrackerContext = createContext<FocusTracker | null>(null);

/** Keeps the view at fieldRef above the keyboard between the input's onFocus and onBlur. */
export function useFocusTracking() {
  const tracker = useContext(FocusTrackerContext);
  const fieldRef = useRef<View>(null);
  return {
    fieldRef,
    onFocus: () => tracker?.trackFocus(fieldRef),
    onBlur: () => tracker?.trackBlur(fieldRef),
  };
}

export interface KeyboardScrollViewProps extends Omit<
  ScrollViewProps,
  'onLayout' | 'onScroll'
> {
  /** Each new value scrolls to the end of the content. */
  scrollToEndKey?: string;
}

/**
 * A ScrollView that scrolls to the focused field. KeyboardAvoidingView only shrinks it, after which iOS does not
 * scroll at all, and Android only as far as the bottom edge of the input.
 */
export function KeyboardScrollView({
  scrollToEndKey,
  contentContainerStyle,
  children,
  ...props
}: KeyboardScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  // It holds the ref and not the view, because an input with autoFocus can take the focus before its ref is set.
  const focusedField = useRef<FieldRef>(null);
  const viewport = useRef({ offset: 0, height: Infinity }).current;

  useEffect(() => {
    if (scrollToEndKey === undefined) {
      return;
    }
    // The native views have the size of the new content only in the next frame.
    const frame = requestAnimationFrame(() =>
      scrollView.current?.scrollToEnd(),
    );
    return () => cancelAnimationFrame(frame);
  }, [scrollToEndKey]);

  function scrollToField() {
    if (!content.current) {
      return;
    }
    const field = focusedField.current?.current;
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(
        top - spacing.sm,
        top + height + HEIGHT_BELOW_FIELD - viewport.height,
      );
      if (y > viewport.offset) {
        scrollView.current?.scrollTo({ y });
      }
    });
  }

  function updateHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewport.height;
    viewport.height = layout.height;
    if (hasShrunk) {
      scrollToField();
    }
  }

  const tracker: FocusTracker = {
    trackFocus(field) {
      focusedField.current = field;
      if (Keyboard.isVisible()) {
        scrollToField();
      }
    },
    trackBlur(field) {
      if (focusedField.current === field) {
        focusedField.current = null;
      }
    },
  };

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewport.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={updateHeight}
      contentContainerStyle={styles.content}
    >
      <View ref={content} style={[styles.content, contentContainerStyle]}>
        <FocusTrackerContext value={tracker}>{children}</FocusTrackerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
