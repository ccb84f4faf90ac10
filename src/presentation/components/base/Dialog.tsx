import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Scrolls with the title. It is mounted each time that the dialog opens. */
  readonly children?: ReactNode;
  /** Stays visible under the content: a `Button` or a `ButtonRow`. */
  readonly footer?: ReactNode;
}

export function Dialog({
  isVisible,
  onClose,
  title,
  message,
  icon,
  tone,
  children,
  footer,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const revealProps = useRevealFocusedInput(scrollRef);
  const hasFooter = Boolean(footer);
  const cardStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    marginTop: insets.top + SPACING.sm,
    marginBottom: insets.bottom + SPACING.sm,
  };
  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View aria-modal onAccessibilityEscape={onClose} style={[styles.card, cardStyle]}>
          <ScrollView
            ref={scrollRef}
            {...revealProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, hasFooter && styles.contentAboveFooter]}
          >
            {icon !== undefined && <IconTile icon={icon} tone={tone} size={48} />}
            <View style={styles.texts}>
              <Text variant="heading" accessibilityRole="header">
                {title}
              </Text>
              {message !== undefined && <Text tone="secondary">{message}</Text>}
            </View>
            {children}
          </ScrollView>
          {hasFooter && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderRadius: RADIUS.actionBar,
    overflow: 'hidden',
  },
  content: { padding: SPACING.screen, gap: SPACING.lg },
  // The rest of the gap is the footer's padding, which does not scroll.
  contentAboveFooter: { paddingBottom: SPACING.xs },
  texts: { gap: 6 },
  footer: { padding: SPACING.screen, paddingTop: SPACING.lg, gap: SPACING.sm },
});
