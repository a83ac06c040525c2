import { createContext, useContext, useRef } from 'react';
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

interface FocusTracker {
  trackFocus(field: View | null): void;
  trackBlur(field: View | null): void;
}

const FocusTrackerContext = createContext<FocusTracker | null>(null);

/** Keeps the view at fieldRef above the keyboard between the input's onFocus and onBlur. */
export function useFocusTracking() {
  const tracker = useContext(FocusTrackerContext);
  const fieldRef = useRef<View>(null);
  return {
    fieldRef,
    onFocus: () => tracker?.trackFocus(fieldRef.current),
    onBlur: () => tracker?.trackBlur(fieldRef.current),
  };
}

/**
 * A ScrollView that scrolls to the focused field. KeyboardAvoidingView only shrinks it, after which iOS does not
 * scroll at all, and Android only as far as the bottom edge of the input.
 */
export function KeyboardScrollView({
  contentContainerStyle,
  children,
  ...props
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 }).current;

  function scrollToField() {
    if (!content.current) {
      return;
    }
    focusedField.current?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(
          top - spacing.sm,
          top + height + HEIGHT_BELOW_FIELD - viewport.height,
        );
        if (y > viewport.offset) {
          scrollView.current?.scrollTo({ y });
        }
      },
    );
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
