import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { ScreenFrame, type ScreenLayoutProps } from './ScreenFrame';

type ListScreenProps<Item> = ScreenLayoutProps & Omit<FlatListProps<Item>, 'contentContainerStyle'>;

/** A screen whose body is a `FlatList`. It adds no space between items. */
export function ListScreen<Item>({
  title,
  isRoot,
  headerActions,
  onBack,
  actionBar,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame
      title={title}
      isRoot={isRoot}
      headerActions={headerActions}
      onBack={onBack}
      actionBar={actionBar}
      renderBody={contentStyle => (
        <FlatList
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // On Android, clipping a header or footer dismisses its dialog and blurs its field.
          removeClippedSubviews={false}
          {...listProps}
        />
      )}
    />
  );
}
