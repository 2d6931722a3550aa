import { Button } from '@mantine/core';
import { formatVehicleName } from '@redlane/common/format/names';
import { useVehicleStatusChange } from '@redlane/common/hooks/useVehicleStatusChange';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useVehicle } from '@redlane/common/queries/vehicles';
import { useState } from 'react';
import { StatusBadge } from '../../components/Badge';
import { DestructiveButton, DetailPanel } from '../../components/DetailPanel';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useAffectedTrips } from './useAffectedTrips';
import { VehicleFormModal } from './VehicleFormModal';
import { AffectedTripsNotice, UpcomingReservations, VehicleFacts, VehicleLocation } from './VehicleSections';

function VehicleActions({ vehicle, openAffectedTrips, onEdit }) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();
  const { nextStatuses, pendingStatus, changeStatus } = useVehicleStatusChange(vehicle, {
    requestConfirmation,
    showSuccess,
    showError,
    openAffectedTrips,
  });

  function renderStatusButton(status) {
    const buttonProps = {
      loading: pendingStatus === status,
      onClick: () => changeStatus(status),
      children: t(`vehicleDetail.statusActions.${status}`),
    };
    if (status === 'retired') return <DestructiveButton key={status} {...buttonProps} />;
    return <Button key={status} variant="default" px="md" {...buttonProps} />;
  }

  return (
    <>
      {nextStatuses.toReversed().map(renderStatusButton)}
      <Button variant="default" px="md" onClick={onEdit}>
        {t('actions.edit')}
      </Button>
    </>
  );
}

function VehicleContent({ vehicle, openAffectedTrips }) {
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();
  const { id, status, baseStatus } = vehicle;

  return (
    <>
      {hasPrivilege('reservations.assign') && (
        <AffectedTripsNotice vehicleId={id} openAffectedTrips={openAffectedTrips} />
      )}
      {status === 'in_use' && baseStatus !== 'available' && (
        <Notice message={t(`vehicleDetail.afterTrip.${baseStatus}`)} />
      )}
      <VehicleLocation vehicle={vehicle} />
      <VehicleFacts vehicle={vehicle} />
      {hasPrivilege('reservations.viewAll', 'reservations.assign') && <UpcomingReservations vehicleId={id} />}
    </>
  );
}

export function VehiclePanel({ vehicleId, onClose }) {
  const canManageFleet = useAccount().hasPrivilege('fleet.manage');
  const vehicleQuery = useVehicle(vehicleId);
  const vehicle = vehicleQuery.error?.isAccessDenied ? undefined : vehicleQuery.data;
  const { openAffectedTrips, affectedTripsDialog } = useAffectedTrips();
  const [editedVehicle, setEditedVehicle] = useState(null);

  const actions = vehicle && canManageFleet && (
    <VehicleActions
      vehicle={vehicle}
      openAffectedTrips={openAffectedTrips}
      onEdit={() => setEditedVehicle(vehicle)}
    />
  );

  return (
    <DetailPanel
      title={vehicle && formatVehicleName(vehicle)}
      badge={vehicle && <StatusBadge status={vehicle.status} />}
      footer={actions}
      onClose={onClose}
    >
      <QueryState query={vehicleQuery}>
        {() => <VehicleContent vehicle={vehicle} openAffectedTrips={openAffectedTrips} />}
      </QueryState>
      {editedVehicle && (
        <VehicleFormModal
          vehicle={editedVehicle}
          openAffectedTrips={openAffectedTrips}
          onClose={() => setEditedVehicle(null)}
        />
      )}
      {affectedTripsDialog}
    </DetailPanel>
  );
}
