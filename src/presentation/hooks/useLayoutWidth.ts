import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { computeContentWidth } from '../../shared/theme/layout';

/** Returns a view's width and its `onLayout`. Until measured, it is a screen's content width. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const contentWidth = computeContentWidth(useWindowDimensions().width);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // A view on a covered screen may report a width of 0.
  return [measuredWidth || contentWidth, event => setMeasuredWidth(event.nativeEvent.layout.width)];
}
