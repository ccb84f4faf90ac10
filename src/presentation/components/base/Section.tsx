import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

interface SectionProps extends SectionHeadingProps {
  readonly children: ReactNode;
}

/** A heading with the content that belongs to it. */
export function Section({ children, ...headingProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
