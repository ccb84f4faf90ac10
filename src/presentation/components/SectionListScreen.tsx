import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../shared/theme/layout';
import { ListCardItem } from './base/ListCardItem';
import { ListScreen } from './base/ListScreen';
import type { ScreenLayoutProps } from './base/ScreenFrame';
import { SectionHeading } from './base/SectionHeading';

export interface CardSection<Item> {
  /** Unique among the sections. */
  readonly title: string;
  readonly items: readonly Item[];
}

interface Row<Item> {
  readonly item: Item;
  readonly sectionTitle: string;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

interface SectionListScreenProps<Item> extends ScreenLayoutProps {
  /** A section without items is not drawn. */
  readonly sections: readonly CardSection<Item>[];
  /** The key is unique within a section. */
  readonly getItemKey: (item: Item) => string;
  readonly renderItem: (item: Item) => ReactElement;
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
  /** Drawn when no section has an item. */
  readonly emptyContent?: ReactElement | null;
}

/** A virtualised screen with one titled card per section. */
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
            <View style={styles.heading}>
              <SectionHeading variant="label" title={row.sectionTitle} />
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
  heading: { paddingTop: SPACING.screen, paddingBottom: 10 },
  footer: { paddingTop: SPACING.lg },
});
