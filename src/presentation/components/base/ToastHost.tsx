import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastCardProps = Pick<ToastConfigParams<unknown>, 'type' | 'text1' | 'text2' | 'isVisible'>;

function ToastCard({ type, text1, text2, isVisible }: ToastCardProps): ReactElement | null {
  const { colors } = useTheme();
  if (text1 === undefined) {
    return null;
  }
  const isError = type === 'error';
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors.surfaceElevated, borderColor: colors.border }]}
    >
      <Icon name={isError ? 'alert-octagon' : 'check-circle'} tone={isError ? 'high' : 'success'} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{text1}</Text>
        {text2 !== undefined && (
          <Text variant="caption" tone="secondary">
            {text2}
          </Text>
        )}
      </View>
    </View>
  );
}

function renderToast({ type, text1, text2, isVisible }: ToastCardProps): ReactElement {
  return <ToastCard type={type} text1={text1} text2={text2} isVisible={isVisible} />;
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Draws the toasts of `showToast` and `showErrorToast`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  texts: { flexShrink: 1 },
});
