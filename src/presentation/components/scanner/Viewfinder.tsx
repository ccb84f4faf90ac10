import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, BRAND_AMBER, DARK_THEME } from '../../../shared/theme/colors';
import { RADIUS } from '../../../shared/theme/layout';

/** The side of the target square, as a fraction of the view's shorter side. */
const TARGET_FRACTION = 0.76;
const CORNER_RADIUS = 20;
const CORNER_LENGTH = 22;
const MASK_COLOR = applyOpacity(DARK_THEME.colors.background, 0.55);

interface ViewfinderProps {
  /** Colours the corners while an animated code is being read. */
  readonly isReading: boolean;
  /** The camera view. */
  readonly children: ReactNode;
}

interface Size {
  readonly width: number;
  readonly height: number;
}

function buildPaths({ width, height }: Size): { maskPath: string; cornerPath: string } {
  const side = Math.min(width, height) * TARGET_FRACTION;
  const left = (width - side) / 2;
  const top = (height - side) / 2;
  const r = CORNER_RADIUS;
  const length = CORNER_LENGTH;
  const edge = side - 2 * r;
  const drawArc = (dx: number, dy: number): string => `a${r},${r} 0 0 1 ${dx * r},${dy * r}`;
  return {
    maskPath: [
      `M0,0 H${width} V${height} H0 Z M${left},${top + r}`,
      `${drawArc(1, -1)} h${edge} ${drawArc(1, 1)} v${edge}`,
      `${drawArc(-1, 1)} h${-edge} ${drawArc(-1, -1)} Z`,
    ].join(' '),
    cornerPath: [
      `M${left},${top + r + length} v${-length} ${drawArc(1, -1)} h${length}`,
      `M${left + side - r - length},${top} h${length} ${drawArc(1, 1)} v${length}`,
      `M${left + side},${top + side - r - length} v${length} ${drawArc(-1, 1)} h${-length}`,
      `M${left + r + length},${top + side} h${-length} ${drawArc(-1, -1)} v${-length}`,
    ].join(' '),
  };
}

/** Dims the camera picture around a square target. It is dark in both themes. */
export function Viewfinder({ isReading, children }: ViewfinderProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const paths = size && buildPaths(size);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel="Camera view"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.view}
    >
      {children}
      {paths !== null && (
        <Svg width="100%" height="100%" style={styles.mask}>
          <Path d={paths.maskPath} fill={MASK_COLOR} fillRule="evenodd" />
          <Path
            d={paths.cornerPath}
            fill="none"
            stroke={isReading ? BRAND_AMBER : DARK_THEME.colors.text}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    minHeight: 240,
    borderRadius: RADIUS.actionBar,
    overflow: 'hidden',
    backgroundColor: DARK_THEME.colors.surfaceElevated,
  },
  mask: { position: 'absolute', pointerEvents: 'none' },
});
