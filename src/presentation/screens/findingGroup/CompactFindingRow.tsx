import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FindingItem } from '../../../core/application/ports/findingRepository';
import { SPACING } from '../../../shared/theme/layout';
import { Button } from '../../components/base/Button';
import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';
import { useOpenRef } from '../../hooks/useOpenRef';
import { useSetReviewed } from '../../hooks/useSetReviewed';
import { describeFinding, describeFindingDate } from '../../text/findingTexts';
import { elideRef } from '../../text/refTexts';

/** Fits an elided outpoint with the row's padding. With less, the button moves to its own line. */
const MIN_FINDING_WIDTH = 176;

interface CompactFindingRowProps {
  readonly walletId: string;
  readonly finding: FindingItem;
}

/** A finding without its explanation, which the group shows once. */
export function CompactFindingRow({ walletId, finding }: CompactFindingRowProps): ReactElement {
  const openRef = useOpenRef();
  const setReviewed = useSetReviewed();
  const { fontScale } = useWindowDimensions();
  const { kind, refType, refId, isReviewed } = finding;
  const { title } = describeFinding(finding, false);
  const refText = refType === 'source' ? refId : elideRef({ refType, refId });

  return (
    <View style={styles.row}>
      <View style={[styles.finding, { flexBasis: MIN_FINDING_WIDTH * fontScale }]}>
        <ListRow
          title={title}
          subtitle={
            <>
              <Text variant="monoSmall" tone="secondary">
                {refText}
              </Text>
              {refType !== 'address' && (
                <Text variant="caption" tone="secondary">
                  {describeFindingDate(finding)}
                </Text>
              )}
            </>
          }
          onPress={() => openRef(finding)}
        />
      </View>
      <Button
        variant="link"
        icon={isReviewed ? 'undo' : 'check'}
        label={isReviewed ? 'Reopen' : 'Mark'}
        accessibilityLabel={`${isReviewed ? 'Reopen' : 'Mark reviewed'}: ${refText}`}
        onPress={() => setReviewed({ walletId, kind, refId }, !isReviewed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: SPACING.lg,
  },
  finding: { flexGrow: 1, flexShrink: 1 },
});
