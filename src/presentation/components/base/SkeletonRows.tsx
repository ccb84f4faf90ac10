import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_ROW_STYLE, RADIUS, SPACING } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';
import { ListCard } from './ListCard';

/** A card of placeholder rows, for a list that is loading. */
export function SkeletonRows({ rowCount = 3 }: { readonly rowCount?: number }): ReactElement {
  const fill = { backgroundColor: useTheme().colors.surfaceElevated };
  return (
    <ListCard accessible accessibilityRole="progressbar" accessibilityLabel="Loading">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </View>
          <View style={[styles.amount, fill]} />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW_STYLE,
  tile: { width: 40, height: 40, borderRadius: RADIUS.input },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '70%', height: 12, borderRadius: RADIUS.pill },
  subtitle: { width: '45%', height: 10, borderRadius: RADIUS.pill },
  amount: { width: 72, height: 12, borderRadius: RADIUS.pill },
});
