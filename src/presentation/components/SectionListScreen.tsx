import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACING } from '../../shared/theme/layout';
import { ListCardItem } from './base/ListCardItem';
import { ListScreen } from './base/ListScreen';
import type { ScreenLayoutProps } from './base/ScreenFrame';
import { SectionHeading } from './base/SectionHeading';

export interface CardSection<Item> {
  /** A section without a title has no heading. */
  readonly title?: string;
  readonly items: readonly Item[];
}

interface Row<Item> {
  readonly item: Item;
  readonly sectionTitle: string | undefined;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

interface SectionListScreenProps<Item>
  extends ScreenLayoutProps, Pick<FlatListProps<unknown>, 'refreshControl' | 'onEndReached'> {
  /** A section without items is not drawn. */
  readonly sections: readonly CardSection<Item>[];
  /** The key is unique among the sections that have the same title. */
  readonly getItemKey: (item: Item) => string;
  readonly renderItem: (item: Item) => ReactElement;
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
  /** Drawn when no section has an item. */
  readonly emptyContent?: ReactElement | null;
}

/** A virtualised screen with one card per section. */
export function SectionListScreen<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  emptyContent,
  ...layoutProps
}: SectionListScreenProps<Item>): ReactElement {
  const rows = useMemo(() => sections.flatMap(listRows), [sections]);
  return (
    <ListScreen
      {...layoutProps}
      data={rows}
      keyExtractor={row => `${row.sectionTitle}/${getItemKey(row.item)}`}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyContent}
      renderItem={({ item: row }) => (
        <>
          {row.isFirst && (
            <View style={styles.sectionStart}>
              {row.sectionTitle !== undefined && (
                <View style={styles.heading}>
                  <SectionHeading variant="label" title={row.sectionTitle} />
                </View>
              )}
            </View>
          )}
          <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </ListCardItem>
        </>
      )}
    />
  );
}

function listRows<Item>({ title, items }: CardSection<Item>): Row<Item>[] {
  return items.map((item, index) => ({
    item,
    sectionTitle: title,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

const styles = StyleSheet.create({
  sectionStart: { paddingTop: SPACING.lg },
  heading: { paddingTop: SPACING.xs, paddingBottom: 10 },
  footer: { paddingTop: SPACING.lg },
});
