import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../shared/theme/layout';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { ErrorNotice } from './base/ErrorNotice';
import type { ScreenLayoutProps } from './base/ScreenFrame';
import { SkeletonRows } from './base/SkeletonRows';
import { SectionListScreen, type CardSection } from './SectionListScreen';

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

interface PagedListScreenProps extends ScreenLayoutProps, CardList {
  /** Scrolls with the list, above its rows. */
  readonly children: ReactNode;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
}

/** A screen that ends in one virtualised, paged list, with its loading, error and empty states. */
export function PagedListScreen({
  query,
  rows,
  emptyState,
  children,
  ...screenProps
}: PagedListScreenProps): ReactElement {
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
    <SectionListScreen
      {...screenProps}
      sections={groupRows(rows)}
      getItemKey={row => row.key}
      renderItem={row => row.content}
      onEndReached={query.loadMore}
      header={<View style={styles.header}>{children}</View>}
      footer={<View>{renderFooter()}</View>}
    />
  );
}

function groupRows(rows: readonly CardRow[]): CardSection<CardRow>[] {
  const sections: { title: string | undefined; items: CardRow[] }[] = [];
  for (const row of rows) {
    const lastSection = sections[sections.length - 1];
    if (lastSection !== undefined && lastSection.title === row.sectionTitle) {
      lastSection.items.push(row);
    } else {
      sections.push({ title: row.sectionTitle, items: [row] });
    }
  }
  return sections;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
});
