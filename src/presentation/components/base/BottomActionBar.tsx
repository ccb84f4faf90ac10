import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';
import { ButtonRow } from './ButtonRow';

/** One primary button, optionally after a plain one. Pass it as a screen's `actionBar`. */
export function BottomActionBar({ children }: { readonly children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.actionBar,
  },
});
