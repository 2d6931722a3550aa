import { Stack } from '@mantine/core';
import { formatVehicleName, joinDetails } from '@redlane/common/format/names';
import { describeVehicleWarnings } from '@redlane/common/format/vehicles';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Badge, PlateChip, StatusBadge } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';
import { useIsWideTable } from '../../hooks/useIsWideTable';

function WarningBadges({ vehicle }) {
  const warnings = describeVehicleWarnings(useLocale(), vehicle);

  return (
    <Stack gap={2} align="flex-start">
      {warnings.map(({ code, tone, title }) => (
        <Badge key={code} tone={tone}>
          {title}
        </Badge>
      ))}
    </Stack>
  );
}

export function useVehicleColumns({ hasPanel }) {
  const { t, formatAge, formatKilometers } = useLocale();
  const now = useNow();
  const isWide = useIsWideTable(hasPanel);

  return [
    { header: t('vehicle.plate'), width: 136, renderCell: ({ plate }) => <PlateChip plate={plate} /> },
    {
      header: t('vehicle.model'),
      renderCell: (vehicle) => (
        <StackedCell
          primary={formatVehicleName(vehicle)}
          secondary={joinDetails(
            vehicle.year,
            t('fleet.seatCount', { count: vehicle.seats }),
            t(`fuel.${vehicle.fuel}`),
          )}
        />
      ),
    },
    { header: t('fleet.dueSoon'), width: 224, renderCell: (vehicle) => <WarningBadges vehicle={vehicle} /> },
    isWide && {
      header: t('vehicle.mileageKm'),
      width: 120,
      renderCell: ({ mileageKm }) => formatKilometers(mileageKm),
    },
    isWide && {
      header: t('console.lastSeen'),
      width: 130,
      renderCell: ({ lastSeenAt }) => (lastSeenAt ? formatAge(lastSeenAt, now) : t('fleet.neverSeen')),
    },
    { header: t('vehicle.status'), width: 128, renderCell: ({ status }) => <StatusBadge status={status} /> },
  ];
}
