import { Button } from '@mantine/core';
import { formatVehicleName } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useVehicle } from '@redlane/common/queries/vehicles';
import { useState } from 'react';
import { PlateChip, StatusBadge } from '../../components/Badge';
import { DetailList, DetailPanel, DetailRow, DetailSection } from '../../components/DetailPanel';
import { QueryState } from '../../components/QueryState';
import { useAccount } from '../../hooks/useAccount';
import { VehicleFormModal } from './VehicleFormModal';

function VehicleFacts({ vehicle }) {
  const { t, formatDate, formatKilometers } = useLocale();
  const formatOptionalDate = (date) => (date ? formatDate(date) : t('form.notSet'));

  return (
    <DetailSection>
      <DetailList>
        <DetailRow label={t('vehicle.plate')}>
          <PlateChip plate={vehicle.plate} />
        </DetailRow>
        <DetailRow label={t('vehicle.year')}>{vehicle.year}</DetailRow>
        <DetailRow label={t('vehicle.fuel')}>{t(`fuel.${vehicle.fuel}`)}</DetailRow>
        <DetailRow label={t('vehicle.seats')}>{vehicle.seats}</DetailRow>
        <DetailRow label={t('vehicle.mileageKm')}>{formatKilometers(vehicle.mileageKm)}</DetailRow>
        <DetailRow label={t('vehicle.nextServiceDate')}>
          {formatOptionalDate(vehicle.nextServiceDate)}
        </DetailRow>
        <DetailRow label={t('vehicle.insuranceExpiry')}>
          {formatOptionalDate(vehicle.insuranceExpiry)}
        </DetailRow>
      </DetailList>
    </DetailSection>
  );
}

export function VehiclePanel({ vehicleId, onClose }) {
  const { t } = useLocale();
  const canManageFleet = useAccount().hasPrivilege('fleet.manage');
  const vehicleQuery = useVehicle(vehicleId);
  const vehicle = vehicleQuery.data;
  const [isEditing, setIsEditing] = useState(false);

  const editButton = vehicle && canManageFleet && (
    <Button variant="default" onClick={() => setIsEditing(true)}>
      {t('actions.edit')}
    </Button>
  );

  return (
    <DetailPanel
      title={vehicle && formatVehicleName(vehicle)}
      badge={vehicle && <StatusBadge status={vehicle.status} />}
      footer={editButton}
      onClose={onClose}
    >
      <QueryState query={vehicleQuery}>{() => <VehicleFacts vehicle={vehicle} />}</QueryState>
      {isEditing && <VehicleFormModal vehicle={vehicle} onClose={() => setIsEditing(false)} />}
    </DetailPanel>
  );
}
