import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { TransactionDetail } from '../../../core/application/ports/transactionRepository';
import {
  layOutFlow,
  type FlowBand,
  type FlowEntry,
  type FlowGroup,
} from '../../../core/domain/charts/transactionFlow';
import { isOwn } from '../../../core/domain/transaction/walletTransaction';
import { formatCount, formatInteger } from '../../../shared/format/number';
import { BRAND_AMBER } from '../../../shared/theme/colors';
import { SPACING } from '../../../shared/theme/layout';
import { Text } from '../../components/base/Text';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../hooks/useTheme';

const DRAWING_HEIGHT = 88;
/** Separates the two sides: a transaction does not say which input pays which output. */
const JUNCTION_GAP = 3;
const MAX_CHEVRON_DEPTH = 12;
const EDGE_OPACITY = 0.7;

const BAND_NAMES: readonly (readonly [FlowBand['kind'], string])[] = [
  ['mine', 'This wallet'],
  ['peer', 'Your other wallet'],
  ['foreign', 'Others'],
  ['unknown', 'Value unknown'],
  ['mined', 'New coins'],
  ['fee', 'Miner fee'],
];

interface Fill {
  readonly color: string;
  readonly opacity: number;
}

interface FlowDrawingProps {
  readonly transaction: TransactionDetail;
  readonly inputGroups: readonly FlowGroup<FlowEntry>[];
  readonly outputGroups: readonly FlowGroup<FlowEntry>[];
}

export function FlowDrawing({
  transaction,
  inputGroups,
  outputGroups,
}: FlowDrawingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, handleLayout] = useLayoutWidth();
  const layout = layOutFlow(inputGroups, outputGroups, transaction.feeSats, DRAWING_HEIGHT);
  const fills: Record<FlowBand['kind'], Fill> = {
    mine: { color: BRAND_AMBER, opacity: 1 },
    peer: { color: colors.info, opacity: 0.85 },
    foreign: { color: colors.textSecondary, opacity: 0.7 },
    unknown: { color: colors.textSecondary, opacity: 0.28 },
    mined: { color: colors.success, opacity: 0.8 },
    fee: { color: colors.high, opacity: 1 },
  };
  const bands = [
    ...layout.inputs.map(band => drawBand(band, 0, (width - JUNCTION_GAP) / 2)),
    ...layout.outputs.map(band =>
      drawBand(band, width - MAX_CHEVRON_DEPTH, (width + JUNCTION_GAP) / 2),
    ),
  ];
  const legend = BAND_NAMES.filter(([kind]) => bands.some(band => band.kind === kind)).map(
    ([kind, name]) => ({ kind, name, ...fills[kind] }),
  );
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
        <Defs>
          {legend.map(({ kind, color, opacity }) => (
            <LinearGradient
              key={kind}
              id={gradientId + kind}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={width}
              y1={0}
              y2={0}
            >
              <Stop offset={0} stopColor={color} stopOpacity={opacity * EDGE_OPACITY} />
              <Stop offset={0.5} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={opacity * EDGE_OPACITY} />
            </LinearGradient>
          ))}
        </Defs>
        {bands.map(({ kind, path }) => (
          <Path key={path} d={path} fill={`url(#${gradientId}${kind})`} />
        ))}
      </Svg>
      <View style={styles.legend}>
        {legend.map(({ kind, name, color, opacity }) => (
          <View key={kind} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: color, opacity }]} />
            <Text variant="caption" tone="secondary">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The outer end is a chevron that points right: a notch on an input, a tip on an output. */
function drawBand(
  { kind, thickness, edgeY, junctionY }: FlowBand,
  edgeX: number,
  junctionX: number,
): { kind: FlowBand['kind']; path: string } {
  const controlX = (edgeX + junctionX) / 2;
  const edgeBottom = edgeY + thickness;
  const junctionBottom = junctionY + thickness;
  const chevronDepth = Math.min(thickness / 2, MAX_CHEVRON_DEPTH);
  const commands = [
    `M ${edgeX} ${edgeY}`,
    `C ${controlX} ${edgeY} ${controlX} ${junctionY} ${junctionX} ${junctionY}`,
    `V ${junctionBottom}`,
    `C ${controlX} ${junctionBottom} ${controlX} ${edgeBottom} ${edgeX} ${edgeBottom}`,
    `L ${edgeX + chevronDepth} ${edgeY + thickness / 2}`,
    'Z',
  ];
  return { kind, path: commands.join(' ') };
}

function describeSide(entries: readonly FlowEntry[], name: string): string {
  const ownCount = formatInteger(entries.filter(isOwn).length);
  return `${formatCount(entries.length, name)} (${ownCount} of this wallet)`;
}

const styles = StyleSheet.create({
  drawing: { gap: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
