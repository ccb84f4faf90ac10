import { Children, createContext, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '../../../shared/theme/typography';

/** The window width per button, at the default font size, that fits an icon and two words. */
const MIN_WIDTH_FOR_ICON = 180;

/** True where buttons omit their icons to keep their labels on one line. */
export const IsNarrowRowContext = createContext(false);

/** Lays out buttons side by side with equal widths. Each must be a direct child. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const buttons = Children.toArray(children).filter(isValidElement);
  const requiredWidth =
    buttons.length * MIN_WIDTH_FOR_ICON * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return (
    <IsNarrowRowContext value={width < requiredWidth}>
      <View style={styles.row}>
        {buttons.map(button => (
          <View key={button.key} style={styles.cell}>
            {button}
          </View>
        ))}
      </View>
    </IsNarrowRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
});
