import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DetailRowProps {
  readonly label: string;
  /** A string gets the row's text style. An element is drawn as it is. */
  readonly value: ReactNode;
  readonly isMono?: boolean;
  /** Makes a tap copy this text. The row's accessibility label is then "Copy `label`". */
  readonly copyText?: string;
  /** Adds a chevron. */
  readonly onPress?: () => void;
}

export function DetailRow({
  label,
  value,
  isMono = false,
  copyText,
  onPress,
}: DetailRowProps): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const content = (
    <>
      <Text tone="secondary">{label}</Text>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <Text variant={isMono ? 'mono' : 'body'} align="right" style={styles.valueText}>
            {value}
          </Text>
        ) : (
          value
        )}
        {copyText !== undefined && <Icon name="content-copy" size={16} tone="accent" />}
        {onPress !== undefined && <Icon name="chevron-right" size={18} tone="secondary" />}
      </View>
    </>
  );

  if (copyText === undefined && onPress === undefined) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      feedback="highlight"
      accessibilityLabel={copyText === undefined ? undefined : `Copy ${label}`}
      aria-valuetext={copyText !== undefined && typeof value === 'string' ? value : undefined}
      onPress={() => (copyText === undefined ? onPress?.() : copyToClipboard(copyText, label))}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  value: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  valueText: { flexShrink: 1 },
});
