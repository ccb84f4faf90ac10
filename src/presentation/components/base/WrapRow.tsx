import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** A row of badges or chips that wraps when it runs out of width. */
export function WrapRow({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
