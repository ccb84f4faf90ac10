import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FindingItem } from '../../core/application/ports/findingRepository';
import { MIN_TOUCH_SIZE } from '../../shared/theme/layout';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useServices } from '../hooks/useServices';
import { useSetReviewed } from '../hooks/useSetReviewed';
import { describeFinding, FINDING_KIND_TEXTS, SEVERITY_NAMES } from '../text/findingTexts';
import { Badge } from './base/Badge';
import { ConfirmDialog } from './base/ConfirmDialog';
import { ErrorNotice } from './base/ErrorNotice';
import { Touchable } from './base/Touchable';
import { WrapRow } from './base/WrapRow';

interface FindingBadgesProps {
  readonly walletId: string;
  /** An address, a txid or `txid:vout`. */
  readonly refId: string;
}

/** The privacy flags of one item. Renders nothing when there are none. */
export function FindingBadges({ walletId, refId }: FindingBadgesProps): ReactElement | null {
  const { privacyReview } = useServices();
  const { data, error, reload } = useDatabaseQuery(['findingsOfRef', walletId, refId], () =>
    privacyReview.listFindingsOfRef(walletId, refId),
  );
  if (error) {
    return <ErrorNotice error={error} onRetry={reload} />;
  }
  if (!data?.length) {
    return null;
  }
  return (
    <WrapRow style={styles.row}>
      {data.map(finding => (
        <FindingBadge key={finding.kind} walletId={walletId} finding={finding} />
      ))}
    </WrapRow>
  );
}

interface FindingBadgeProps {
  readonly walletId: string;
  readonly finding: FindingItem;
}

function FindingBadge({ walletId, finding }: FindingBadgeProps): ReactElement {
  const setReviewed = useSetReviewed();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { kind, refId, severity, isReviewed } = finding;
  const { badgeLabel, icon } = FINDING_KIND_TEXTS[kind];
  const { title, explanation } = describeFinding(finding, false);
  const label = isReviewed ? `${badgeLabel} · Reviewed` : badgeLabel;

  return (
    <>
      <Touchable
        accessibilityLabel={`${SEVERITY_NAMES[severity]}: ${label}`}
        accessibilityHint="Shows the explanation"
        onPress={() => setIsDialogVisible(true)}
        style={styles.badge}
      >
        <Badge label={label} icon={icon} tone={isReviewed ? 'secondary' : severity} />
      </Touchable>
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon={icon}
        tone={severity}
        title={title}
        message={explanation}
        cancelLabel="Close"
        confirmLabel={isReviewed ? 'Reopen' : 'Mark reviewed'}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => {
          setIsDialogVisible(false);
          setReviewed({ walletId, kind, refId }, !isReviewed);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the height that the touch targets add around the badges.
  row: { marginVertical: -10, rowGap: 0 },
  badge: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
