import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useClients } from '@redlane/common/queries/clients';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { StatusBadge } from '../../components/Badge';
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

function ClientCard({ client, onPress }) {
  const { t } = useLocale();

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Building2} tone={client.active ? 'info' : 'neutral'} />}
        title={client.name}
        subtitle={joinDetails(t('clients.userCount', { count: client.userCount }), client.contactLabel)}
        trailing={<StatusBadge status={client.active ? 'active' : 'deactivated'} />}
        onPress={onPress}
      />
    </Card>
  );
}

function FirstClientState({ onAdd }) {
  const { t } = useLocale();

  return (
    <EmptyState
      scene="people"
      icon={Plus}
      title={t('clients.emptyTitle')}
      message={t('clients.emptyMessage')}
    >
      <Button icon={Plus} label={t('clients.add')} onPress={onAdd} />
    </EmptyState>
  );
}

export function ClientListScreen({ navigation }) {
  const { t } = useLocale();
  const search = useSearchText();
  const clientsQuery = useClients({ q: search.q });
  const hasNoClients = search.q === '' && clientsQuery.data?.length === 0;

  function navigateToForm(clientId) {
    navigation.navigate('ClientForm', { clientId });
  }

  return (
    <Screen query={clientsQuery}>
      <ScreenHeader
        right={
          !hasNoClients && (
            <HeaderButton
              icon={Plus}
              label={t('actions.new')}
              accessibilityLabel={t('clients.add')}
              onPress={navigateToForm}
            />
          )
        }
      />
      {!hasNoClients && <ListToolbar search={search} searchPlaceholder={t('clients.searchPlaceholder')} />}
      <PagedList
        query={clientsQuery}
        skeleton={<SkeletonRowCards />}
        renderItem={({ item }) => <ClientCard client={item} onPress={() => navigateToForm(item.id)} />}
        emptyState={
          hasNoClients ? (
            <FirstClientState onAdd={navigateToForm} />
          ) : (
            <NoMatchState scene="people" onClearFilters={() => search.setText('')} />
          )
        }
      />
    </Screen>
  );
}
