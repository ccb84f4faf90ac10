import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Network } from '../../core/domain/descriptor/types';
import { Amount } from './base/Amount';
import { Text } from './base/Text';

interface AmountHeadlineProps {
  readonly label: string;
  /** Null while unknown, which is not shown as 0. */
  readonly sats: number | null;
  readonly network: Network;
  readonly isSigned?: boolean;
  /** Centred under the amount. */
  readonly children?: ReactNode;
}

/** The large centred amount at the top of a screen. */
export function AmountHeadline({
  label,
  sats,
  network,
  isSigned,
  children,
}: AmountHeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <Text variant="label" align="center">
        {label}
      </Text>
      {sats === null ? (
        <Text variant="balance" tone="secondary" accessibilityLabel="Not known yet">
          —
        </Text>
      ) : (
        <Amount variant="balance" sats={sats} network={network} isSigned={isSigned} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 6 },
});
