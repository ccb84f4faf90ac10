import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../shared/theme/layout';

/** A wrapping `start` never gets less width than this. */
const MINIMUM_START_WIDTH = 64;

interface RowLineProps {
  readonly start: ReactNode;
  readonly end?: ReactNode;
  /** Lets the text of `start` wrap. Otherwise `end` moves to the next line when both do not fit. */
  readonly wrapsStart?: boolean;
}

/** One line of a list row, with content at both ends. */
export function RowLine({ start, end, wrapsStart = false }: RowLineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.start, wrapsStart && { flexBasis: MINIMUM_START_WIDTH * fontScale }]}>
        {start}
      </View>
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
