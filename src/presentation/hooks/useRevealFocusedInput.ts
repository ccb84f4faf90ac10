import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the field's error text. */
const MARGIN_BELOW_INPUT = 40;

/** Returns `ScrollView` props that keep the focused field in view when the keyboard opens. */
export function useRevealFocusedInput(scrollRef: RefObject<ScrollView | null>): ScrollViewProps {
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (contentRef.current === null) {
      return;
    }
    // The callback is not called for a field that is not a descendant of this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + MARGIN_BELOW_INPUT - viewportHeight);
        if (minOffset > scrollOffset.current) {
          scrollRef.current?.scrollTo({ y: minOffset });
        }
      },
    );
  }

  return {
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 100,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: revealFocusedInput,
  };
}
