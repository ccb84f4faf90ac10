import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Network } from '../../../core/domain/descriptor/types';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme/layout';
import { Amount } from '../../components/base/Amount';
import { Badge } from '../../components/base/Badge';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { WrapRow } from '../../components/base/WrapRow';
import { RowLine } from '../../components/RowLine';

interface EntryLineProps {
  readonly isMine: boolean;
  readonly valueSats: number | null;
  readonly network: Network;
  readonly onPress: (() => void) | undefined;
  readonly children: ReactNode;
}

/** The layout of one input or output, or of a folded group of them. */
export function EntryLine({
  isMine,
  valueSats,
  network,
  onPress,
  children,
}: EntryLineProps): ReactElement {
  const content = (
    <RowLine
      start={
        <WrapRow style={styles.name}>
          {children}
          {isMine && <Badge label="Mine" tone="accent" />}
        </WrapRow>
      }
      end={
        valueSats === null ? (
          <Text variant="caption" tone="secondary">
            Unknown
          </Text>
        ) : (
          <Amount variant="caption" sats={valueSats} network={network} showsUnit={false} />
        )
      }
    />
  );
  return onPress ? (
    <Touchable feedback="highlight" onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.line}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  name: { rowGap: 2 },
});
