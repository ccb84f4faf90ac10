import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { ScreenFrame, type ScreenLayoutProps } from './ScreenFrame';

interface ScreenProps extends ScreenLayoutProps {
  readonly children?: ReactNode;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
  readonly scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen whose children are spaced evenly. For long lists use `ListScreen`. */
export function Screen({
  children,
  refreshControl,
  scrollRef,
  ...layoutProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...layoutProps}
      renderBody={contentStyle => (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={[contentStyle, styles.content]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
