import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../shared/theme/layout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTheme } from '../../hooks/useTheme';
import { BottomFade } from './BottomFade';
import { Header } from './Header';

export interface ScreenLayoutProps {
  /** Without it there is no header. */
  readonly title?: string;
  /** Shows the logo in place of the back button. */
  readonly isRoot?: boolean;
  readonly headerActions?: ReactNode;
  /** Defaults to going back in the navigator. */
  readonly onBack?: () => void;
  /** A `BottomActionBar`. */
  readonly actionBar?: ReactNode;
}

interface ScreenFrameProps extends ScreenLayoutProps {
  /** Renders the scrolling body, which takes `contentStyle` as its `contentContainerStyle`. */
  readonly renderBody: (contentStyle: ViewStyle) => ReactNode;
}

/** Safe areas, header, keyboard avoidance and action bar around any scrolling body. */
export function ScreenFrame({
  title,
  isRoot = false,
  headerActions,
  onBack,
  actionBar,
  renderBody,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [footerHeight, setFooterHeight] = useState(0);

  const hasActionBar = Boolean(actionBar);
  // Above the keyboard the bar takes its own space, so that it cannot cover the focused field.
  const isBarFloating = hasActionBar && !isKeyboardVisible;
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const contentStyle: ViewStyle = {
    ...styles.content,
    paddingBottom: isBarFloating ? footerHeight : bottomInset + SPACING.screen,
  };
  const safeAreaStyle: ViewStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android needs "padding" too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeAreaStyle]}>
      {title !== undefined && (
        <Header title={title} isRoot={isRoot} actions={headerActions} onBack={onBack} />
      )}
      <View style={styles.fill}>
        {renderBody(contentStyle)}
        {hasActionBar && (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isBarFloating && styles.floatingFooter,
              { paddingBottom: Math.max(bottomInset, SPACING.md) },
            ]}
          >
            {isBarFloating && <BottomFade />}
            {actionBar}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, pointerEvents: 'box-none' },
  floatingFooter: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.screen,
  },
});
