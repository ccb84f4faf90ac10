import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { decodeAddress } from '../../../core/domain/descriptor/addressEncoding';
import { SPACING } from '../../../shared/theme/layout';
import { EmptyState } from '../../components/base/EmptyState';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { IconButton } from '../../components/base/IconButton';
import { IconTile } from '../../components/base/IconTile';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { SkeletonRows } from '../../components/base/SkeletonRows';
import { TextField } from '../../components/base/TextField';
import { SecretNotice } from '../../components/SecretNotice';
import { SectionListScreen } from '../../components/SectionListScreen';
import type { ScreenProps } from '../../navigation/routes';
import { buildSearchSections } from './searchEntries';
import { SearchEntryRow } from './SearchEntryRow';
import { SearchHints } from './SearchHints';
import { useSearch } from './useSearch';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { text, isSecretRejected, query, changeText, showMore } = useSearch();
  const isBlank = text.trim() === '';
  const results = isBlank ? null : query.data;
  const sections = useMemo(() => (results ? buildSearchSections(results) : []), [results]);
  const address = decodeAddress(text)?.address;
  const isUnknownAddress = address !== undefined && results?.addresses.items.length === 0;

  const header = (
    <View style={styles.header}>
      <TextField
        label="Search all wallets"
        isLabelHidden
        icon="magnify"
        placeholder="ID, address, note or amount"
        autoFocus
        autoCapitalize="none"
        returnKeyType="search"
        value={text}
        onChangeText={changeText}
        isInvalid={isSecretRejected}
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle"
              size={18}
              tone="secondary"
              label="Clear search"
              onPress={() => changeText('')}
            />
          )
        }
      />
      {isSecretRejected && <SecretNotice />}
      {query.error && <ErrorNotice error={query.error} onRetry={query.reload} />}
      {(isBlank || isUnknownAddress) && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="check-decagram-outline" />}
            title="Is this my address?"
            subtitle="Also checks addresses not used yet"
            accessibilityLabel="Is this my address?"
            showsChevron
            onPress={() => navigation.navigate('AddressLookup', address ? { address } : undefined)}
          />
        </ListCard>
      )}
      {isBlank && <SearchHints />}
      {!isBlank && !results && !query.error && <SkeletonRows />}
    </View>
  );

  return (
    <SectionListScreen
      title="Search"
      header={header}
      sections={sections}
      getItemKey={entry => entry.key}
      renderItem={entry => <SearchEntryRow entry={entry} onShowMore={showMore} />}
      emptyContent={
        results && (
          <EmptyState
            icon="magnify"
            tone="secondary"
            title="No matches"
            message="Try at least four characters of an ID or address, a word from a note, or an exact amount."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
});
