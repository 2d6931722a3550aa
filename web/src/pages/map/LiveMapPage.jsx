import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Map as MapIcon } from 'lucide-react';
import { useCallback } from 'react';
import { Link, useNavigate } from 'react-router';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FleetMap } from '../../components/map/FleetMap';
import { StatusLegend, UpdateAge } from '../../components/map/StatusLegend';
import { useLiveFleet } from '../../components/map/useLiveFleet';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { useAccount } from '../../hooks/useAccount';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import classes from './LiveMapPage.module.css';
import { SelectedVehicleCard } from './SelectedVehicleCard';
import { VehicleList } from './VehicleList';

// The selected vehicle's card covers this much of the map.
const VEHICLE_CARD_PADDING = { bottom: 130 };
const TRIP_CARD_PADDING = { bottom: 260 };

function EmptyFleet() {
  const { t } = useLocale();

  return (
    <EmptyState icon={MapIcon} title={t('fleet.empty.title')} message={t('liveMap.emptyMessage')}>
      {useAccount().hasPrivilege('fleet.manage') && (
        <Button component={Link} to="/fleet" variant="default">
          {t('fleet.add')}
        </Button>
      )}
    </EmptyState>
  );
}

function getCardPadding({ selectedVehicle, reservation }) {
  return selectedVehicle && (reservation ? TRIP_CARD_PADDING : VEHICLE_CARD_PADDING);
}

export function LiveMapPage() {
  const { t } = useLocale();
  const navigate = useNavigate();
  const { filters, setFilters, clearFilters } = useUrlFilters({ q: '', status: null });
  const { recordId, getRecordUrl, closeRecord } = useOpenRecord('/map');
  const fleet = useLiveFleet({ ...filters, selectedId: recordId });
  const selectVehicle = useCallback(
    (id) => navigate(`/map${id ? `/${id}` : ''}${window.location.search}`),
    [navigate],
  );

  function renderList() {
    if (!fleet.isLoaded) return <SkeletonRows />;
    if (fleet.allVehicles.length === 0) return <EmptyFleet />;
    if (fleet.vehicles.length === 0) return <NoMatchState onClearFilters={clearFilters} />;
    return <VehicleList vehicles={fleet.vehicles} selectedId={recordId} getRecordUrl={getRecordUrl} />;
  }

  return (
    <Page>
      <Panel className={classes.panel}>
        <div className={classes.search}>
          <SearchInput
            placeholder={t('liveMap.searchPlaceholder')}
            value={filters.q}
            onChange={(q) => setFilters({ q })}
          />
        </div>
        <div className={classes.legend}>
          {fleet.isLoaded && (
            <StatusLegend
              counts={fleet.statusCounts}
              value={filters.status}
              onChange={(status) => setFilters({ status })}
            />
          )}
          <UpdateAge query={fleet.query} />
        </div>
        <div className={classes.list}>
          <QueryState query={fleet.query}>{renderList}</QueryState>
        </div>
        <FleetMap
          fleet={fleet}
          filterKey={JSON.stringify(filters)}
          isSelectionFramed
          hasScrollZoom
          padding={getCardPadding(fleet)}
          fallbackMessage={t('consoleMap.listStillWorks')}
          overlay={
            recordId &&
            fleet.isLoaded && (
              <SelectedVehicleCard
                vehicle={fleet.selectedVehicle}
                reservation={fleet.reservation}
                onClose={closeRecord}
              />
            )
          }
          onSelect={selectVehicle}
        />
      </Panel>
    </Page>
  );
}
