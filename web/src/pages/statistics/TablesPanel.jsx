import { Group, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { searchVehicles } from '@redlane/common/map/vehicleSearch';
import { useState } from 'react';
import { PlateChip } from '../../components/Badge';
import { NoMatchState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Panel } from '../../components/Panel';
import { SearchInput } from '../../components/SearchInput';
import { FigureTable } from './FigureTable';
import classes from './statistics.module.css';
import { useFigureFormatters } from './useFigureFormatters';

const TRIP_FIGURES = [
  'tripCount',
  'passengerCount',
  'distanceKm',
  'unmeasuredTripCount',
  'onTimeRatio',
  'cancelledCount',
];
const RESERVATION_FIGURES = [...TRIP_FIGURES, 'unservedCount', 'openCount', 'reservationCount'];
const VEHICLE_FIGURES = ['utilization', 'tripHours', ...TRIP_FIGURES];

function VehicleTable({ label, vehicles, searchText, onClearSearch }) {
  const { t } = useLocale();
  const rows = searchVehicles(vehicles, searchText);
  const renderCell = ({ plate, make, model }) => (
    <Group gap="sm" wrap="nowrap" className={classes.plateCell}>
      <PlateChip plate={plate} />
      <Text span c="var(--color-text-secondary)" truncate>{`${make} ${model}`}</Text>
    </Group>
  );
  if (rows.length === 0) return <NoMatchState onClearFilters={onClearSearch} />;

  return (
    <FigureTable
      label={label}
      rows={rows}
      labelColumn={{ header: t('statistics.tables.vehicle'), width: 250, renderCell }}
      figureNames={VEHICLE_FIGURES}
      initialSortName="utilization"
      getRecordUrl={({ id }) => `/fleet/${id}`}
    />
  );
}

/** A table whose rows are named by the text that `getRowName` returns. */
function NamedRowTable({ header, getRowName, ...props }) {
  const renderCell = (row) => (
    <Text fw={600} lineClamp={2}>
      {getRowName(row)}
    </Text>
  );
  return (
    <FigureTable
      {...props}
      labelColumn={{ header, width: 160, renderCell }}
      figureNames={RESERVATION_FIGURES}
    />
  );
}

/** The figures by vehicle, by client or by bucket, whichever `tableName` selects among those that exist. */
export function TablesPanel({
  statistics: { fleet, clients, buckets, bucketUnit },
  tableName,
  onTableChange,
}) {
  const { t } = useLocale();
  const { formatBucket } = useFigureFormatters();
  const [searchText, setSearchText] = useState('');
  const options = [
    fleet?.vehicles.length > 0 && { value: 'vehicles', label: t('statistics.tables.vehicles') },
    clients?.length > 0 && { value: 'clients', label: t('statistics.tables.clients') },
    { value: 'buckets', label: t(`statistics.tables.${bucketUnit}`) },
  ].filter(Boolean);
  const { value, label } = options.find((option) => option.value === tableName) ?? options[0];
  const title = t('statistics.tables.title');

  return (
    <Panel
      title={title}
      className={classes.tables}
      detail={<FilterChips label={title} options={options} value={value} onChange={onTableChange} />}
      aside={
        value === 'vehicles' && (
          <SearchInput
            placeholder={t('fleet.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
        )
      }
    >
      {value === 'vehicles' && (
        <VehicleTable
          label={label}
          vehicles={fleet.vehicles}
          searchText={searchText}
          onClearSearch={() => setSearchText('')}
        />
      )}
      {value === 'clients' && (
        <NamedRowTable
          label={label}
          header={t('reservation.fields.clientId')}
          rows={clients.map((client) => ({ ...client, id: client.id ?? 'none' }))}
          getRowName={({ name }) => name ?? t('reservationForm.noClient')}
          initialSortName="tripCount"
        />
      )}
      {value === 'buckets' && (
        <NamedRowTable
          label={label}
          header={t('statistics.tables.period')}
          rows={buckets.map((bucket) => ({ ...bucket, id: bucket.fromDate }))}
          getRowName={formatBucket}
        />
      )}
    </Panel>
  );
}
