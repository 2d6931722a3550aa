import { Group, Text, Title } from '@mantine/core';
import {
  describeDriverSchedule,
  describeUnavailableReason,
  describeVehicleSuggestion,
} from '@redlane/common/format/assignment';
import { formatVehicleName, joinDetails } from '@redlane/common/format/names';
import { isCandidateAvailable } from '@redlane/common/forms/assignmentSelection';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PlateChip } from '../../../components/Badge';
import { UserAvatar } from '../../../components/UserAvatar';
import classes from './CandidateLists.module.css';
import { CandidateOption, UnavailableRow } from './CandidateOption';

function VehicleSummary({ vehicle }) {
  const { t, formatKilometers } = useLocale();
  const { plate, seats, fuel, distanceKm } = vehicle;

  return (
    <>
      <div className={classes.summary}>
        <Text fw={600} truncate>
          {formatVehicleName(vehicle)}
        </Text>
        <Group gap="2px 8px" mt={2}>
          <PlateChip plate={plate} />
          <Text size="xs" c="var(--color-text-secondary)">
            {joinDetails(t('fleet.seatCount', { count: seats }), t(`fuel.${fuel}`))}
          </Text>
        </Group>
      </div>
      <Text component="div" ta="right" size="xs" c="var(--color-text-secondary)" flex="none">
        {distanceKm !== null && (
          <Text size="md" fw={600} c="var(--color-text)">
            {formatKilometers(distanceKm)}
          </Text>
        )}
        {t(distanceKm === null ? 'assignmentSheet.noPosition' : 'assignmentSheet.toPickup')}
      </Text>
    </>
  );
}

function DriverSummary({ driver, reservation }) {
  const locale = useLocale();

  return (
    <>
      <UserAvatar name={driver.displayName} />
      <div className={classes.summary}>
        <Text fw={600} truncate>
          {driver.displayName}
        </Text>
        <Text size="xs" c="var(--color-text-secondary)">
          {describeDriverSchedule(locale, driver, reservation)}
        </Text>
      </div>
    </>
  );
}

/** The suggestion, the other available candidates in their ranking, then the unavailable ones. */
function CandidateList({
  title,
  candidates,
  counts,
  suggestedId,
  emptyMessage,
  renderAvailable,
  renderUnavailable,
}) {
  const { t } = useLocale();
  const availableCandidates = candidates.filter(isCandidateAvailable);
  const unavailableCandidates = candidates.filter((candidate) => !isCandidateAvailable(candidate));

  return (
    <div role="radiogroup" aria-label={title} className={classes.column}>
      <Group justify="space-between" align="baseline">
        <Title order={3}>{title}</Title>
        <Text c="dimmed">{t('assignmentDialog.freeCount', { count: counts.available })}</Text>
      </Group>
      <div className={classes.list}>
        {availableCandidates.filter(({ id }) => id === suggestedId).map(renderAvailable)}
        {availableCandidates.filter(({ id }) => id !== suggestedId).map(renderAvailable)}
        {candidates.length === 0 && <Text c="dimmed">{emptyMessage}</Text>}
        {unavailableCandidates.length > 0 && (
          <div>
            <Text fw={600} my="sm">
              {joinDetails(t('assignmentSheet.unavailable'), counts.unavailable)}
            </Text>
            {unavailableCandidates.map(renderUnavailable)}
          </div>
        )}
        {candidates.length < counts.available + counts.unavailable && (
          <Text c="dimmed">{t('assignmentSheet.searchForMore')}</Text>
        )}
      </div>
    </div>
  );
}

function VehicleList({ reservation, candidates, assignment, emptyMessage }) {
  const locale = useLocale();
  const suggestedId = candidates.suggestion?.vehicle.id;

  return (
    <CandidateList
      title={locale.t('assignmentDialog.vehicles')}
      candidates={candidates.vehicles}
      counts={candidates.vehicleCounts}
      suggestedId={suggestedId}
      emptyMessage={emptyMessage}
      renderAvailable={(vehicle) => (
        <CandidateOption
          key={vehicle.id}
          name="vehicle"
          candidate={vehicle}
          suggestion={vehicle.id === suggestedId && describeVehicleSuggestion(locale, vehicle)}
          isAssigned={vehicle.id === reservation.vehicleId}
          isSelected={vehicle.id === assignment.vehicle?.id}
          onSelect={assignment.chooseVehicle}
        >
          <VehicleSummary vehicle={vehicle} />
        </CandidateOption>
      )}
      renderUnavailable={(vehicle) => (
        <UnavailableRow
          key={vehicle.id}
          leading={<PlateChip plate={vehicle.plate} />}
          name={formatVehicleName(vehicle)}
          reason={describeUnavailableReason(locale, 'vehicle', vehicle, reservation)}
        />
      )}
    />
  );
}

function DriverList({ reservation, candidates, assignment, emptyMessage }) {
  const locale = useLocale();
  const suggestedId = candidates.suggestion?.driver.id;

  return (
    <CandidateList
      title={locale.t('assignmentSheet.drivers')}
      candidates={candidates.drivers}
      counts={candidates.driverCounts}
      suggestedId={suggestedId}
      emptyMessage={emptyMessage}
      renderAvailable={(driver) => (
        <CandidateOption
          key={driver.id}
          name="driver"
          candidate={driver}
          suggestion={driver.id === suggestedId && locale.t('assignmentDialog.suggested')}
          isAssigned={driver.id === reservation.driverId}
          isSelected={driver.id === assignment.driver?.id}
          onSelect={assignment.chooseDriver}
        >
          <DriverSummary driver={driver} reservation={reservation} />
        </CandidateOption>
      )}
      renderUnavailable={(driver) => (
        <UnavailableRow
          key={driver.id}
          name={driver.displayName}
          reason={describeUnavailableReason(locale, 'driver', driver, reservation)}
        />
      )}
    />
  );
}

/** Vehicles beside drivers. `assignment` comes from useAssignmentForm. */
export function CandidateLists({ isSearched, ...listProps }) {
  const { t } = useLocale();
  const emptyMessage = t(isSearched ? 'states.noMatchTitle' : 'form.none');

  return (
    <div className={classes.columns}>
      <VehicleList emptyMessage={emptyMessage} {...listProps} />
      <DriverList emptyMessage={emptyMessage} {...listProps} />
    </div>
  );
}
