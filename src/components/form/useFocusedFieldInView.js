import { spacing } from '@redlane/common/theme';
import { useRef } from 'react';

const SCROLL_EVENT_INTERVAL_MS = 50;

/**
 * Scrolls the focused field back into view when the keyboard shrinks the form. iOS only scrolls at the moment of the
 * focus, before the form has shrunk. Returns `setFocusedField` and the props of the ScrollView.
 */
export function useFocusedFieldInView(scrollViewRef, contentRef) {
  const focusedFieldRef = useRef(null);
  const offsetRef = useRef(0);
  const heightRef = useRef(Infinity);

  function revealFocusedField() {
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // A field that is taller than the form shows its top.
      const minOffset = Math.min(top, top + height + spacing.lg - heightRef.current);
      if (offsetRef.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return {
    setFocusedField(fieldView) {
      focusedFieldRef.current = fieldView;
      revealFocusedField();
    },
    onLayout({ nativeEvent: { layout } }) {
      heightRef.current = layout.height;
      revealFocusedField();
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      offsetRef.current = contentOffset.y;
    },
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
  };
}
