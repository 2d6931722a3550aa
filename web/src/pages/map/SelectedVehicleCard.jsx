import { Button, CloseButton, Group, Stack, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { formatReservationNumber } from '@redlane/common/format/names';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CarFront, Phone, Route } from 'lucide-react';
import { Link } from 'react-router';
import { TripProgress } from '../../components/map/TripProgress';
import { RouteStops } from '../../components/RouteStops';
import classes from './LiveMapPage.module.css';
import { VehicleSummary } from './VehicleSummary';

function CardLink({ icon: Icon, to, children }) {
  return (
    <Button
      component={Link}
      to={to}
      variant="default"
      size="xs"
      flex="auto"
      px="sm"
      leftSection={<Icon size={14} />}
    >
      {children}
    </Button>
  );
}

function VehicleDetails({ vehicle, reservation, closeButton }) {
  const { t } = useLocale();
  const now = useNow(1000);
  const driverPhone = reservation?.driver?.phone;

  return (
    <>
      <Stack gap={2}>
        <VehicleSummary vehicle={vehicle} now={now}>
          {closeButton}
        </VehicleSummary>
      </Stack>
      {reservation?.progress && <TripProgress progress={reservation.progress} />}
      {reservation && (
        <RouteStops
          isCompact
          pickup={{ address: reservation.pickupAddress }}
          destination={{ address: reservation.destAddress }}
        />
      )}
      <Group gap="sm">
        <CardLink icon={CarFront} to={`/fleet/${vehicle.id}`}>
          {t('liveMap.vehicle')}
        </CardLink>
        {reservation && (
          <CardLink icon={Route} to={`/reservations/${reservation.id}`}>
            {formatReservationNumber(reservation)}
          </CardLink>
        )}
        {driverPhone && (
          <CardLink icon={Phone} to={`tel:${driverPhone}`}>
            {driverPhone}
          </CardLink>
        )}
      </Group>
    </>
  );
}

/** The vehicle in the URL, with its trip once `reservation` is loaded. `vehicle` is undefined for an unknown id. */
export function SelectedVehicleCard({ vehicle, reservation, onClose }) {
  const { t } = useLocale();
  const closeButton = <CloseButton mr={-6} aria-label={t('actions.close')} onClick={onClose} />;
  useHotkeys([['Escape', () => !document.querySelector('[role=dialog], [role=menu]') && onClose()]]);

  return (
    <aside aria-label={vehicle?.plate ?? t('states.goneTitle')} className={classes.card}>
      {vehicle ? (
        <VehicleDetails vehicle={vehicle} reservation={reservation} closeButton={closeButton} />
      ) : (
        <Group justify="space-between" wrap="nowrap">
          <Text>{t('states.goneMessage')}</Text>
          {closeButton}
        </Group>
      )}
    </aside>
  );
}
