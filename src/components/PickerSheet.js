import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { FlatList, StyleSheet } from 'react-native';
import { OptionCard } from './OptionCard';
import { QueryErrorState } from './QueryError';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SkeletonCards } from './Skeleton';
import { Text } from './Text';

/**
 * Picks one of `options`, each `{ value, label, description?, isDisabled? }`.
 * For options from the server, pass their `query` for its states and pages, and `search` from useSearchText.
 */
export function PickerSheet({ title, options, selectedValue, onSelect, onClose, query, search }) {
  const { t } = useLocale();

  function renderOption({ item: option }) {
    return (
      <OptionCard
        label={option.label}
        description={option.description}
        isSelected={option.value === selectedValue}
        isDisabled={option.isDisabled}
        onPress={() => onSelect(option)}
      />
    );
  }

  function renderListState() {
    if (query && query.data === undefined) {
      return query.error ? <QueryErrorState query={query} /> : <SkeletonCards cardCount={4} lineCount={0} />;
    }
    if (options.length > 0) return null;
    return (
      <Text color="textSecondary" style={styles.noMatch}>
        {t('states.noMatchMessage')}
      </Text>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={Boolean(search)}>
      {search && <SearchField search={search} placeholder={t('actions.search')} style={styles.search} />}
      <FlatList
        role="radiogroup"
        data={options}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        ListFooterComponent={renderListState()}
        onEndReached={() => query?.hasNextPage && !query.isFetching && query.fetchNextPage()}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  noMatch: { padding: spacing.xl, textAlign: 'center' },
});
