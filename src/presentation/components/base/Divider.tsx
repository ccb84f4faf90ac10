import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';

/** `isInset` aligns the line with the content of a `ListCard`'s rows. */
export function Divider({ isInset = false }: { readonly isInset?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, isInset && styles.inset, { backgroundColor: colors.border }]} />
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginHorizontal: SPACING.lg },
});
