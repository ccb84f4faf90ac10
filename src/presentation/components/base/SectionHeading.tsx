import type { ReactElement } from 'react';
import { Text } from './Text';

export interface SectionHeadingProps {
  readonly title: string;
  /** "label" is the small upper-case form. */
  readonly variant?: 'heading' | 'label';
}

export function SectionHeading({ title, variant = 'heading' }: SectionHeadingProps): ReactElement {
  return (
    <Text variant={variant} accessibilityRole="header">
      {title}
    </Text>
  );
}
