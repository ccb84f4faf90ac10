import { area, curveStepAfter, line } from 'd3-shape';
import { useId, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import {
  downsampleSeries,
  getBalanceAtTime,
  type BalancePoint,
  type BalanceSeries,
} from '../../../core/domain/charts/balanceSeries';
import type { Network } from '../../../core/domain/descriptor/types';
import { formatDate } from '../../../shared/format/date';
import { BRAND_AMBER } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../hooks/useTheme';
import { Amount } from '../base/Amount';
import { Text } from '../base/Text';

export const PLOT_HEIGHT = 76;

/** Keeps the marker's halo inside the drawing. */
const MARKER_RADIUS = 8;
/** A drag starts after this much horizontal movement. As much vertical movement scrolls instead. */
const DRAG_THRESHOLD = 8;

interface BalancePlotProps {
  readonly series: BalanceSeries;
  readonly network: Network;
}

export function BalancePlot({ series, network }: BalancePlotProps): ReactElement {
  const { colors } = useTheme();
  const { formatAmount } = useAmountFormatter();
  const gradientId = useId();
  const [width, handleLayout] = useLayoutWidth();
  const [dragX, setDragX] = useState<number | null>(null);
  const plot = useMemo(() => createPlot(series, width), [series, width]);

  const dragGesture = usePanGesture({
    testID: 'balance-chart-drag',
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: event => setDragX(event.x),
    onUpdate: event => setDragX(event.x),
    onFinalize: () => setDragX(null),
  });

  const { first, last } = series;
  const marked = dragX === null ? last : plot.getPointAtX(dragX);
  const marker = { cx: plot.getX(marked), cy: plot.getY(marked) };
  const description =
    `Balance history: from ${formatAmount(first.balanceSats, network)} on ` +
    `${formatDate(first.time * 1000)} to ${formatAmount(last.balanceSats, network)} now. ` +
    `Highest ${formatAmount(series.maximumSats, network)}, ` +
    `lowest ${formatAmount(series.minimumSats, network)}.`;

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={description}
        onLayout={handleLayout}
      >
        <Svg width={width} height={PLOT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={BRAND_AMBER} stopOpacity={0.28} />
              <Stop offset="1" stopColor={BRAND_AMBER} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={plot.areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={plot.linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {dragX !== null && (
            <Line
              x1={marker.cx}
              x2={marker.cx}
              y1={0}
              y2={PLOT_HEIGHT}
              stroke={colors.textSecondary}
              strokeDasharray={[2, 3]}
            />
          )}
          <Circle {...marker} r={MARKER_RADIUS} fill={BRAND_AMBER} fillOpacity={0.25} />
          <Circle {...marker} r={4} fill={colors.accent} />
        </Svg>
        {dragX !== null && (
          <Readout point={marked} network={network} markerX={marker.cx} plotWidth={width} />
        )}
      </View>
    </GestureDetector>
  );
}

interface ReadoutProps {
  readonly point: BalancePoint;
  readonly network: Network;
  readonly markerX: number;
  readonly plotWidth: number;
}

/** Stands beside the marker, on the side that has more room. */
function Readout({ point, network, markerX, plotWidth }: ReadoutProps): ReactElement {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surfaceElevated, borderColor: colors.border };
  const position =
    markerX > plotWidth / 2
      ? { right: plotWidth - markerX + SPACING.md }
      : { left: markerX + SPACING.md };
  return (
    <View style={[styles.readout, surface, position]}>
      <Text variant="caption" tone="secondary">
        {formatDate(point.time * 1000)}
      </Text>
      <Amount variant="captionStrong" sats={point.balanceSats} network={network} showsUnit />
    </View>
  );
}

interface Plot {
  readonly linePath: string;
  readonly areaPath: string;
  getX(point: BalancePoint): number;
  getY(point: BalancePoint): number;
  getPointAtX(x: number): BalancePoint;
}

/** The vertical axis starts at 0, so that a small change looks small. */
function createPlot(series: BalanceSeries, width: number): Plot {
  const { first, last, maximumSats } = series;
  const duration = last.time - first.time;
  const innerWidth = width - MARKER_RADIUS;
  const innerHeight = PLOT_HEIGHT - 2 * MARKER_RADIUS;

  const getX = ({ time }: BalancePoint): number => ((time - first.time) / duration) * innerWidth;
  const getY = ({ balanceSats }: BalancePoint): number =>
    MARKER_RADIUS + (1 - balanceSats / Math.max(maximumSats, 1)) * innerHeight;
  const points = downsampleSeries(series, Math.ceil(innerWidth));

  return {
    linePath: line(getX, getY).curve(curveStepAfter)(points) ?? '',
    areaPath: area(getX, PLOT_HEIGHT, getY).curve(curveStepAfter)(points) ?? '',
    getX,
    getY,
    getPointAtX(x) {
      const time = first.time + Math.min(Math.max(x / innerWidth, 0), 1) * duration;
      return { time, balanceSats: getBalanceAtTime(series.points, time) };
    },
  };
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    top: -SPACING.sm,
    pointerEvents: 'none',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
});
