import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSavedAddresses } from '@redlane/common/queries/addresses';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListToolbar } from '../../components/ListToolbar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowCards } from '../../components/Skeleton';
import { useSearchText } from '../../hooks/useSearchText';

function SavedAddressCard({ savedAddress, onPress }) {
  const { name, address, clientName } = savedAddress;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Star} tone="warning" />}
        title={name}
        subtitle={joinDetails(address, clientName)}
        onPress={onPress}
      />
    </Card>
  );
}

function SavedAddressEmptyState({ onAdd }) {
  const { t } = useLocale();

  return (
    <EmptyState
      scene="route"
      icon={Star}
      title={t('savedAddresses.emptyTitle')}
      message={t('savedAddresses.emptyMessage')}
    >
      <Button icon={Plus} label={t('savedAddresses.add')} onPress={onAdd} />
    </EmptyState>
  );
}

export function SavedAddressListScreen({ navigation }) {
  const { t } = useLocale();
  const search = useSearchText();
  const addressesQuery = useSavedAddresses({ q: search.q });
  const isEmpty = search.q === '' && addressesQuery.data?.length === 0;

  function navigateToForm(savedAddress) {
    navigation.navigate('SavedAddressForm', { savedAddress });
  }

  return (
    <Screen query={addressesQuery}>
      <ScreenHeader
        right={
          !isEmpty && (
            <HeaderButton
              icon={Plus}
              label={t('actions.new')}
              accessibilityLabel={t('savedAddresses.add')}
              onPress={navigateToForm}
            />
          )
        }
      />
      {!isEmpty && <ListToolbar search={search} searchPlaceholder={t('savedAddresses.searchPlaceholder')} />}
      <PagedList
        query={addressesQuery}
        skeleton={<SkeletonRowCards />}
        renderItem={({ item }) => (
          <SavedAddressCard savedAddress={item} onPress={() => navigateToForm(item)} />
        )}
        emptyState={
          isEmpty ? (
            <SavedAddressEmptyState onAdd={navigateToForm} />
          ) : (
            <NoMatchState scene="route" onClearFilters={() => search.setText('')} />
          )
        }
      />
    </Screen>
  );
}
