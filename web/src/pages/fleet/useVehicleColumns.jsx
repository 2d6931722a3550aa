import { formatVehicleName, joinDetails } from '@redlane/common/format/names';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PlateChip, StatusBadge } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';

export function useVehicleColumns() {
  const { t, formatAge, formatKilometers } = useLocale();
  const now = useNow();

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
    {
      header: t('vehicle.mileageKm'),
      width: 120,
      renderCell: ({ mileageKm }) => formatKilometers(mileageKm),
    },
    {
      header: t('console.lastSeen'),
      width: 130,
      renderCell: ({ lastSeenAt }) => (lastSeenAt ? formatAge(lastSeenAt, now) : t('fleet.neverSeen')),
    },
    { header: t('vehicle.status'), width: 128, renderCell: ({ status }) => <StatusBadge status={status} /> },
  ];
}
