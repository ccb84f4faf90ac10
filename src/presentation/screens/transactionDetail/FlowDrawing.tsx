import { area, curveBumpX } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TransactionDetail } from '../../../core/application/ports/transactionRepository';
import {
  isMine,
  layOutFlow,
  type FlowBand,
  type FlowEntry,
  type FlowGroup,
} from '../../../core/domain/charts/transactionFlow';
import { formatCount, formatInteger } from '../../../shared/format/number';
import { applyOpacity, BRAND_AMBER } from '../../../shared/theme/colors';
import { SPACING } from '../../../shared/theme/layout';
import { Text } from '../../components/base/Text';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../hooks/useTheme';

const DRAWING_HEIGHT = 104;
/** Separates the two sides: a transaction does not say which input pays which output. */
const JUNCTION_GAP = 3;

const BAND_NAMES: readonly (readonly [FlowBand['kind'], string])[] = [
  ['mine', 'This wallet'],
  ['foreign', 'Others'],
  ['unknown', 'Value unknown'],
  ['mined', 'New coins'],
  ['fee', 'Miner fee'],
];

interface FlowDrawingProps {
  readonly transaction: TransactionDetail;
  readonly inputGroups: readonly FlowGroup<unknown>[];
  readonly outputGroups: readonly FlowGroup<unknown>[];
}

export function FlowDrawing({
  transaction,
  inputGroups,
  outputGroups,
}: FlowDrawingProps): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const layout = layOutFlow(inputGroups, outputGroups, transaction.feeSats, DRAWING_HEIGHT);
  const fills: Record<FlowBand['kind'], string> = {
    mine: applyOpacity(BRAND_AMBER, 0.85),
    foreign: applyOpacity(colors.textSecondary, 0.6),
    unknown: applyOpacity(colors.textSecondary, 0.22),
    mined: applyOpacity(colors.success, 0.6),
    fee: colors.high,
  };
  const bands = [
    ...layout.inputs.map(band => drawBand(band, 0, (width - JUNCTION_GAP) / 2)),
    ...layout.outputs.map(band => drawBand(band, width, (width + JUNCTION_GAP) / 2)),
  ];
  const description =
    `Transaction flow: from ${describeSide(transaction.inputs, 'input')} ` +
    `to ${describeSide(transaction.outputs, 'output')}.`;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={description}
      onLayout={handleLayout}
      style={styles.drawing}
    >
      <Svg width="100%" height={DRAWING_HEIGHT}>
        {bands.map(({ kind, path }) => (
          <Path key={path} d={path} fill={fills[kind]} />
        ))}
      </Svg>
      <View style={styles.legend}>
        {BAND_NAMES.filter(([kind]) => bands.some(band => band.kind === kind)).map(
          ([kind, name]) => (
            <View key={kind} style={styles.legendEntry}>
              <View style={[styles.swatch, { backgroundColor: fills[kind] }]} />
              <Text variant="caption" tone="secondary">
                {name}
              </Text>
            </View>
          ),
        )}
      </View>
    </View>
  );
}

function drawBand(
  { kind, thickness, edgeY, junctionY }: FlowBand,
  edgeX: number,
  junctionX: number,
): { kind: FlowBand['kind']; path: string } {
  const createPath = area()
    .y0(([, y]) => y + thickness)
    .y1(([, y]) => y)
    .curve(curveBumpX);
  return {
    kind,
    path:
      createPath([
        [edgeX, edgeY],
        [junctionX, junctionY],
      ]) ?? '',
  };
}

function describeSide(entries: readonly FlowEntry[], name: string): string {
  const ownCount = formatInteger(entries.filter(isMine).length);
  return `${formatCount(entries.length, name)} (${ownCount} of this wallet)`;
}

const styles = StyleSheet.create({
  drawing: { gap: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
