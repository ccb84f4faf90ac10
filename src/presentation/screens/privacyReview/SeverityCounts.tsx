import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Severity } from '../../../core/domain/privacy/types';
import { formatInteger } from '../../../shared/format/number';
import { SPACING } from '../../../shared/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '../../../shared/theme/typography';
import { Card } from '../../components/base/Card';
import { Text } from '../../components/base/Text';

const TILES: readonly { readonly severity: Severity; readonly label: string }[] = [
  { severity: 'high', label: 'High' },
  { severity: 'warn', label: 'Warnings' },
  { severity: 'info', label: 'Info' },
];

/** From this count on, the title font is too wide for a third of a small screen. */
const MIN_LONG_COUNT = 1_000;

interface SeverityCountsProps {
  readonly counts: Readonly<Record<Severity, number>>;
}

export function SeverityCounts({ counts }: SeverityCountsProps): ReactElement {
  const hasLongCount = Object.values(counts).some(count => count >= MIN_LONG_COUNT);
  return (
    <View style={styles.row}>
      {TILES.map(({ severity, label }) => (
        <Card
          key={severity}
          accessible
          accessibilityLabel={`${label}: ${counts[severity]}`}
          style={styles.tile}
        >
          <Text
            variant={hasLongCount ? 'heading' : 'title'}
            tone={counts[severity] > 0 ? severity : 'secondary'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatInteger(counts[severity])}
          </Text>
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: 0, paddingVertical: 14, paddingRight: SPACING.xs },
});
