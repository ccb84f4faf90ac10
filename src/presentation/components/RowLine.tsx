import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../shared/theme/layout';

interface RowLineProps {
  readonly start: ReactNode;
  readonly end?: ReactNode;
  /** With less width than this left for `start`, `end` moves to the next line. */
  readonly minimumStartWidth?: number;
}

/** One line of a list row, with content at both ends. */
export function RowLine({ start, end, minimumStartWidth = 64 }: RowLineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.start, { flexBasis: minimumStartWidth * fontScale }]}>{start}</View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  start: { flexGrow: 1, flexShrink: 1 },
  end: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
