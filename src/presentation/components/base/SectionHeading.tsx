import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { Text } from './Text';

export interface SectionHeadingProps {
  readonly title: string;
  /** "label" is the small upper-case form. */
  readonly variant?: 'heading' | 'label';
  readonly action?: ReactNode;
}

export function SectionHeading({
  title,
  variant = 'heading',
  action,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant={variant} accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
