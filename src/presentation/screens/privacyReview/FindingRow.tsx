import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FindingItem } from '../../../core/application/ports/findingRepository';
import { isOnionHost } from '../../../core/domain/source/endpoint';
import { SPACING } from '../../../shared/theme/layout';
import { elideAddress } from '../../../shared/format/identifier';
import { Button } from '../../components/base/Button';
import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';
import { SeverityTile } from '../../components/SeverityTile';
import { useOpenRef } from '../../hooks/useOpenRef';
import { useSetReviewed } from '../../hooks/useSetReviewed';
import { useSource } from '../../hooks/useSource';
import { describeFinding, SEVERITY_NAMES } from '../../text/findingTexts';

const TILE_WIDTH = 40;

export function FindingRow({ finding }: { readonly finding: FindingItem }): ReactElement {
  const source = useSource();
  const openRef = useOpenRef();
  const setReviewed = useSetReviewed();
  const { walletId, kind, refId, severity, isReviewed } = finding;
  const isOnionSource = source !== null && isOnionHost(source.host);
  const { title, explanation } = describeFinding(finding, isOnionSource);
  const address = finding.refType === 'address' ? elideAddress(refId) : null;
  const subject = address === null ? title : `${title}, ${address}`;
  const reviewLabel = isReviewed ? 'Reopen' : 'Mark reviewed';

  return (
    <View>
      <ListRow
        leading={<SeverityTile severity={severity} isReviewed={isReviewed} />}
        title={title}
        subtitle={
          <>
            {address !== null && <Text variant="monoSmall">{address}</Text>}
            <Text variant="caption" tone="secondary">
              {explanation}
            </Text>
          </>
        }
        accessibilityLabel={`${SEVERITY_NAMES[severity]}: ${subject}. ${explanation}`}
        showsChevron
        onPress={() => openRef(finding)}
      />
      {walletId !== null && (
        <Button
          variant="link"
          icon={isReviewed ? 'undo' : 'check'}
          label={reviewLabel}
          accessibilityLabel={`${reviewLabel}: ${subject}`}
          onPress={() => setReviewed({ walletId, kind, refId }, !isReviewed)}
          style={styles.reviewButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button starts under the row's text and uses the row's bottom padding.
  reviewButton: {
    alignSelf: 'flex-start',
    marginLeft: SPACING.lg + TILE_WIDTH + SPACING.md,
    marginTop: -SPACING.lg,
  },
});
