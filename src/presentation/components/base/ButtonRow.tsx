import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';

/** Lays out buttons side by side with equal widths. Each must be a direct child. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child !== null && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
});
