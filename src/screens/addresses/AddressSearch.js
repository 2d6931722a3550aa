import { formatCoordinates, parseCoordinates } from '@redlane/common/format/coordinates';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Building2 from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { PointShortcuts } from './PointShortcuts';

const RESULT_ICONS = { saved: Star, recent: Clock, address: MapPin, street: Signpost, town: Building2 };

function SearchResults({ query, searchedText, onSelect }) {
  const { t } = useLocale();
  const { data: results, error } = query;

  if (error) {
    const message = describeError(t, error);
    return (
      <Notice
        tone="danger"
        message={message}
        actionLabel={t('actions.retry')}
        onAction={query.refetch}
        style={styles.notice}
      />
    );
  }
  if (!results || (results.length === 0 && query.isPlaceholderData)) return <SkeletonRows />;
  if (results.length === 0) {
    return (
      <Text color="textSecondary" style={styles.message}>
        {searchedText ? t('addressPicker.noMatch', { text: searchedText }) : t('addressPicker.hint')}
      </Text>
    );
  }

  return results.map(({ kind, label, primaryText, secondaryText, lat, lng }) => (
    <ListRow
      key={[kind, label, lat, lng].join()}
      leading={<IconTile icon={RESULT_ICONS[kind]} tone={kind === 'saved' ? 'warning' : 'neutral'} />}
      title={primaryText}
      subtitle={secondaryText}
      trailing={false}
      onPress={() => onSelect({ label, lat, lng })}
    />
  ));
}

/** The picker's first step. `onPoint` gets a point that still needs a label. */
export function AddressSearch({ search, query, onSelect, onPoint, onChooseOnMap }) {
  const { t } = useLocale();
  // The selected value stays null for any other text, so typing an address does not render the results.
  const pastedPoint = useStore(search.textStore, useShallow(parseCoordinates));

  return (
    <>
      <SearchField
        search={search}
        placeholder={t('addressPicker.searchPlaceholder')}
        autoFocus
        style={styles.search}
      />
      <PointShortcuts onPoint={onPoint} onChooseOnMap={onChooseOnMap} />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" style={styles.list}>
        {pastedPoint ? (
          <ListRow
            leading={<IconTile icon={Crosshair} />}
            title={t('addressPicker.useCoordinates')}
            subtitle={formatCoordinates(pastedPoint)}
            onPress={() => onPoint(pastedPoint)}
          />
        ) : (
          <SearchResults query={query} searchedText={search.q} onSelect={onSelect} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  list: { flex: 1 },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  message: { padding: spacing.xl, textAlign: 'center' },
});
