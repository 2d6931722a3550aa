import { Group, Text } from '@mantine/core';
import { formatVehicleName } from '@redlane/common/format/names';
import { describeLiveVehicle } from '@redlane/common/format/positions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PlateChip, StatusBadge } from '../../components/Badge';

/** The plate, name and status of a vehicle, above its driver, speed and age. `children` end the first line. */
export function VehicleSummary({ vehicle, now, children }) {
  const details = describeLiveVehicle(useLocale(), vehicle, now);

  return (
    <>
      <Group gap="sm" wrap="nowrap">
        <PlateChip plate={vehicle.plate} />
        <Text flex={1} fw={600} truncate>
          {formatVehicleName(vehicle)}
        </Text>
        <StatusBadge status={vehicle.status} />
        {children}
      </Group>
      <Text size="xs" c="var(--color-text-secondary)" truncate>
        {details}
      </Text>
    </>
  );
}
