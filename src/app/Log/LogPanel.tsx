import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { IconButton } from '@components/IconButton';
import { LoadingState } from '@components/LoadingState';
import { Screen } from '@components/Screen';
import { SearchField } from '@components/SearchField';
import { Text } from '@components/Text';
import { UnsavedContactsBanner } from '@components/UnsavedContactsBanner';
import type { LogFilter } from '@core/log/filter';
import { parseSearch } from '@core/log/parseSearch';
import { usePlatform } from '@hooks/usePlatform';
import { useServices } from '@hooks/useServices';
import { GUTTER, SPACING } from '@theme/layout';
import { formatCount } from '@utils/format';

import { EntryList } from './EntryList';
import { LogMenuButton } from './LogMenu';
import { useSearchText } from './SearchText';
import { TotalTiles } from './TotalTiles';
import { UnreadableLog } from './UnreadableLog';
import { useEntryCount } from './useEntryCount';
import { useLogPages } from './useLogPages';

const NO_FILTER: LogFilter = {};

interface LogPanelProps {
  /** The entry that the editor beside the list shows. */
  readonly selectedId?: string;
  /** Without `entryId`, opens a new entry. */
  onOpenEntry(entryId?: string): void;
  onOpenStatistics(): void;
}

function MatchCount({ filter }: { readonly filter: LogFilter }): ReactElement {
  const count = useEntryCount(filter);
  return (
    <Text variant="control" color="textSecondary" aria-live="polite">
      {count === null ? 'Searching…' : `${formatCount(count, 'contact')} found`}
    </Text>
  );
}

/** The title, the search field and the list, with its loading, empty and error states. */
export function LogPanel({
  selectedId,
  onOpenEntry,
  onOpenStatistics,
}: LogPanelProps): ReactElement {
  const { clock } = usePlatform();
  const { logTransfer } = useServices();
  const isLargeText = useWindowDimensions().fontScale > 1;
  const [searchText, setSearchText] = useSearchText();
  const query = useDeferredValue(searchText.trim());
  const filter = useMemo(
    () => (query === '' ? NO_FILTER : parseSearch(query, clock.getWallTimeMs())),
    [query, clock],
  );
  const { pages, failure, loadNextPage, reload } = useLogPages(filter);

  function renderContent(): ReactElement {
    if (failure) {
      return <UnreadableLog error={failure.error} onRetry={reload} />;
    }
    if (!pages) {
      return <LoadingState label="Opening the log" />;
    }
    const isSearch = pages.filter !== NO_FILTER;
    if (pages.entries.length > 0) {
      return (
        <EntryList
          entries={pages.entries}
          filter={pages.filter}
          selectedId={selectedId}
          header={
            isSearch ? (
              <MatchCount filter={pages.filter} />
            ) : (
              <TotalTiles onPress={onOpenStatistics} />
            )
          }
          onOpenEntry={onOpenEntry}
          onEndReached={loadNextPage}
        />
      );
    }
    if (isSearch) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No matching contacts"
          message="Try part of a callsign or grid, a band like 20m, or a date like 2026-06-27."
        />
      );
    }
    return (
      <EmptyState
        icon="log"
        title="No contacts yet."
        message="Contacts that you complete on Station are logged here. You can also bring in your log from another program."
      >
        <Button label="Import a log" icon="import" onPress={() => void logTransfer.importAdif()} />
      </EmptyState>
    );
  }

  return (
    <Screen
      title="Log"
      actions={
        <>
          <IconButton icon="add" label="Add contact" size={26} onPress={() => onOpenEntry()} />
          <LogMenuButton />
        </>
      }
    >
      <UnsavedContactsBanner style={styles.bar} />
      <SearchField
        label="Search the log"
        placeholder={isLargeText ? 'Search' : 'Callsign, grid, band or date'}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.bar}
      />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: GUTTER, marginBottom: SPACING.md },
});
