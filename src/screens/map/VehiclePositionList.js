import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { searchVehicles } from '@redlane/common/map/vehicleSearch';
import { spacing } from '@redlane/common/theme';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { SkeletonCards } from '../../components/Skeleton';
import { useServerNow } from '../../hooks/useServerNow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAccount } from '../../hooks/useAccount';
import { useSearchText } from '../../hooks/useSearchText';
import { createStyles } from '../../theme/ThemeProvider';
import { VehiclePositionCard } from './VehiclePositionCard';

function EmptyFleetState() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const canManageFleet = useAccount().hasPrivilege('fleet.manage');

  return (
    <EmptyState scene="van" title={t('fleet.empty.title')} message={t('liveMap.emptyMessage')}>
      {canManageFleet && (
        <Button icon={Plus} label={t('fleet.add')} onPress={() => navigation.navigate('VehicleForm')} />
      )}
    </EmptyState>
  );
}

/** The live map as a list, which fills its parent. Without `onShowOnMap` or a position, a row opens the vehicle. */
export function VehiclePositionList({ query, vehicles, header, hasMapFailed, onShowOnMap, onClearStatus }) {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const search = useSearchText();
  const now = useServerNow(5000);
  const matchingVehicles = useMemo(() => searchVehicles(vehicles, search.q), [vehicles, search.q]);
  const hasVehicles = query.data?.items.length > 0;

  const openVehicle = useCallback(
    (vehicle) => {
      Keyboard.dismiss();
      if (onShowOnMap && getVehiclePoint(vehicle)) onShowOnMap(vehicle.id);
      else navigation.push('VehicleDetail', { vehicleId: vehicle.id });
    },
    [navigation, onShowOnMap],
  );

  function clearFilters() {
    search.setText('');
    onClearStatus();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      {header}
      {hasVehicles && (
        <SearchField search={search} placeholder={t('liveMap.searchPlaceholder')} style={styles.search} />
      )}
      <Screen query={query} style={styles.list}>
        <PagedList
          query={query}
          skeleton={<SkeletonCards cardCount={7} lineCount={1} />}
          items={matchingVehicles}
          header={hasMapFailed && <Notice icon={MapPinOff} message={t('liveMap.mapUnavailable')} />}
          renderItem={({ item }) => <VehiclePositionCard vehicle={item} now={now} onPress={openVehicle} />}
          emptyState={
            hasVehicles ? <NoMatchState scene="van" onClearFilters={clearFilters} /> : <EmptyFleetState />
          }
        />
      </Screen>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  search: {
    marginHorizontal: spacing.lg,
    marginTop: 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { marginTop: spacing.sm },
}));
