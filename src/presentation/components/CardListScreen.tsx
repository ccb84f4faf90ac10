import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { SPACING } from '../../shared/theme/layout';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { ErrorNotice } from './base/ErrorNotice';
import { ListCardItem } from './base/ListCardItem';
import { ListScreen } from './base/ListScreen';
import type { ScreenLayoutProps } from './base/ScreenFrame';
import { SectionHeading } from './base/SectionHeading';
import { SkeletonRows } from './base/SkeletonRows';

export interface CardRow {
  readonly key: string;
  /** Consecutive rows with the same title share one heading and one card. */
  readonly sectionTitle?: string;
  readonly content: ReactElement;
}

export interface CardList {
  readonly query: Omit<PagedQuery<unknown>, 'items'>;
  readonly rows: readonly CardRow[];
  readonly emptyState: ReactNode;
}

interface CardListScreenProps extends ScreenLayoutProps, CardList {
  /** Scrolls with the list, above its rows. */
  readonly children: ReactNode;
  readonly refreshControl?: ComponentProps<typeof ListScreen>['refreshControl'];
}

/** A screen that ends in one virtualised, paged list, with its loading, error and empty states. */
export function CardListScreen({
  query,
  rows,
  emptyState,
  children,
  ...screenProps
}: CardListScreenProps): ReactElement {
  function renderRow({ item, index }: ListRenderItemInfo<CardRow>): ReactElement {
    const isInSection = (row?: CardRow): boolean =>
      row !== undefined && row.sectionTitle === item.sectionTitle;
    const isFirst = !isInSection(rows[index - 1]);
    return (
      <>
        {isFirst && item.sectionTitle !== undefined && (
          <View style={[styles.heading, index > 0 && styles.laterHeading]}>
            <SectionHeading title={item.sectionTitle} variant="label" />
          </View>
        )}
        <ListCardItem isFirst={isFirst} isLast={!isInSection(rows[index + 1])}>
          {item.content}
        </ListCardItem>
      </>
    );
  }

  function renderFooter(): ReactNode {
    if (query.error !== null) {
      return <ErrorNotice error={query.error} onRetry={query.reload} />;
    }
    if (query.isLoading || query.hasMore) {
      return <SkeletonRows rowCount={query.isLoading ? 4 : 1} />;
    }
    return rows.length === 0 ? emptyState : null;
  }

  return (
    <ListScreen
      {...screenProps}
      data={rows}
      renderItem={renderRow}
      onEndReached={query.loadMore}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={<View style={rows.length > 0 && styles.footer}>{renderFooter()}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { paddingBottom: 10 },
  laterHeading: { paddingTop: SPACING.screen },
  footer: { paddingTop: SPACING.sm },
});
