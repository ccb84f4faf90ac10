import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { ScreenFrame, type ScreenLayoutProps } from './ScreenFrame';

interface ScreenProps extends ScreenLayoutProps {
  readonly children?: ReactNode;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
  readonly scrollRef?: RefObject<ScrollView | null>;
}

/** A scrolling screen whose children are spaced evenly. For long lists use `ListScreen`. */
export function Screen({
  children,
  refreshControl,
  scrollRef,
  ...layoutProps
}: ScreenProps): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;
  const revealProps = useRevealFocusedInput(scrollViewRef);
  return (
    <ScreenFrame
      {...layoutProps}
      renderBody={contentStyle => (
        <ScrollView
          ref={scrollViewRef}
          {...revealProps}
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
