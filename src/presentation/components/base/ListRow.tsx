import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { LIST_ROW_STYLE, SPACING } from '../../../shared/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less width than this left for the texts, `trailing` moves below them. */
const MIN_TEXT_WIDTH = 84;

interface ListRowProps {
  /** A string gets the row's text style. An element is drawn as it is. */
  readonly title: ReactNode;
  readonly subtitle?: ReactNode;
  readonly titleTone?: Tone;
  readonly leading?: ReactNode;
  /** Stacked and right-aligned. */
  readonly trailing?: ReactNode;
  /** Drawn under the texts and `trailing`. */
  readonly children?: ReactNode;
  readonly showsChevron?: boolean;
  readonly onPress?: () => void;
  readonly isDisabled?: boolean;
  /** Defaults to the row's text. */
  readonly accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleTone,
  leading,
  trailing,
  children,
  showsChevron = false,
  onPress,
  isDisabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.columns}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            {typeof title === 'string' ? (
              <Text variant="bodyStrong" tone={titleTone}>
                {title}
              </Text>
            ) : (
              title
            )}
            {typeof subtitle === 'string' ? (
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </View>
          {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {children}
      </View>
      {showsChevron && <Icon name="chevron-right" size={18} tone="secondary" />}
    </>
  );

  if (onPress === undefined) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        accessibilityLabel={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      feedback="highlight"
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW_STYLE,
  body: { flex: 1, gap: SPACING.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 1 },
});
