import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { ListCardItem } from '../../components/base/ListCardItem';
import { ListScreen } from '../../components/base/ListScreen';
import { Notice } from '../../components/base/Notice';
import { SkeletonRows } from '../../components/base/SkeletonRows';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { useSetReviewed } from '../../hooks/useSetReviewed';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { FINDING_KIND_TEXTS } from '../../text/findingTexts';
import { CompactFindingRow } from './CompactFindingRow';

/** The open or the reviewed findings of one kind in one wallet. */
export function FindingGroupScreen({
  navigation,
  route,
}: ScreenProps<'FindingGroup'>): ReactElement {
  const { walletId, kind, isReviewed } = route.params;
  const { privacyReview } = useServices();
  const wallet = useWallet(walletId);
  const setReviewed = useSetReviewed();
  const findings = usePagedQuery(['findings', walletId, kind, isReviewed], page =>
    privacyReview.listFindings(route.params, page),
  );
  const { data: group } = useDatabaseQuery(['findingGroup', walletId, kind, isReviewed], () =>
    privacyReview.findGroup(route.params),
  );
  const { icon, formatGroupTitle, explanation } = FINDING_KIND_TEXTS[kind];
  const { items, error, isLoading } = findings;

  const emptyState = (
    <EmptyState
      icon="check-all"
      tone="success"
      title="Nothing left here"
      message="Privacy review has the other findings."
    >
      <Button variant="secondary" label="Back to review" onPress={() => navigation.goBack()} />
    </EmptyState>
  );

  return (
    <ListScreen
      title={isReviewed ? `Reviewed in ${wallet?.label ?? ''}` : (wallet?.label ?? '')}
      data={items}
      keyExtractor={finding => finding.refId}
      onEndReached={findings.loadMore}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          <CompactFindingRow walletId={walletId} finding={item} />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {error && <ErrorNotice error={error} onRetry={findings.reload} />}
          {group && (
            <Notice
              tone={isReviewed ? 'secondary' : group.severity}
              icon={icon}
              title={formatGroupTitle(group.findingCount)}
              message={explanation}
            />
          )}
          {isLoading && <SkeletonRows rowCount={6} />}
        </View>
      }
      ListEmptyComponent={isLoading || error ? null : emptyState}
      actionBar={
        items.length > 0 && (
          <BottomActionBar>
            <Button
              icon={isReviewed ? 'undo' : 'check-all'}
              label={isReviewed ? 'Reopen all' : 'Mark all reviewed'}
              onPress={() => {
                setReviewed({ walletId, kind, refId: null }, !isReviewed);
                navigation.goBack();
              }}
            />
          </BottomActionBar>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
