import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../shared/theme/layout';

/** Returns a view's width and its `onLayout`. Until measured, it is a screen's content width. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const contentWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // A view on a covered screen may report a width of 0.
  return [measuredWidth || contentWidth, event => setMeasuredWidth(event.nativeEvent.layout.width)];
}
