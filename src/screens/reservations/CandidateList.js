import { isCandidateAvailable } from '@redlane/common/forms/assignmentSelection';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { NoMatchState } from '../../components/EmptyState';
import { OptionCard } from '../../components/OptionCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { buildDriverOption, DriverPicker, SelectedDriver } from './DriverChoice';
import { UnavailableVehicles } from './UnavailableVehicles';
import { VehicleOption } from './VehicleOption';

function MatchingDrivers({ reservation, drivers, assignment }) {
  const locale = useLocale();

  return (
    <>
      <SectionHeader title={locale.t('assignmentSheet.drivers')} />
      {drivers.map((driver) => {
        const { label, description, isDisabled } = buildDriverOption(locale, driver, reservation);
        return (
          <OptionCard
            key={driver.id}
            label={label}
            description={description}
            isDisabled={isDisabled}
            isSelected={driver.id === assignment.driver?.id}
            onPress={() => assignment.chooseDriver(driver)}
          />
        );
      })}
    </>
  );
}

function ListFooter({ reservation, candidates, assignment, search }) {
  const { t } = useLocale();
  const { vehicles, vehicleCounts, drivers } = candidates;
  const unavailableVehicles = vehicles.filter((vehicle) => !isCandidateAvailable(vehicle));

  return (
    <View style={styles.stack}>
      {search.q !== '' && drivers.length > 0 && (
        <MatchingDrivers reservation={reservation} drivers={drivers} assignment={assignment} />
      )}
      {unavailableVehicles.length > 0 && (
        <UnavailableVehicles
          reservation={reservation}
          vehicles={unavailableVehicles}
          totalCount={vehicleCounts.unavailable}
        />
      )}
      {vehicles.length < vehicleCounts.available + vehicleCounts.unavailable && (
        <Text variant="small" color="textTertiary" style={styles.hint}>
          {t('assignmentSheet.searchForMore')}
        </Text>
      )}
      {search.q !== '' && vehicles.length + drivers.length === 0 && (
        <NoMatchState scene="van" onClearFilters={() => search.setText('')} />
      )}
    </View>
  );
}

/** The suggestion, then the vehicle assigned now if it still fits, since that one starts selected. */
function listLeadingVehicles({ suggestion, vehicles }, { vehicleId }) {
  const assignedVehicle = vehicles.find(({ id }) => id === vehicleId && id !== suggestion?.vehicle.id);
  return [suggestion?.vehicle, assignedVehicle].filter((vehicle) => vehicle && isCandidateAvailable(vehicle));
}

/** The suggestion, the other available vehicles, then the rest. `assignment` comes from useAssignmentForm. */
export function CandidateList({ reservation, candidates, assignment, search, header }) {
  const { t } = useLocale();
  const [isChoosingDriver, setIsChoosingDriver] = useState(false);
  const suggestedId = candidates.suggestion?.vehicle.id;
  const availableVehicles = candidates.vehicles.filter(isCandidateAvailable);
  const leadingVehicles = search.q === '' ? listLeadingVehicles(candidates, reservation) : [];
  const otherVehicles = availableVehicles.filter(
    ({ id }) => !leadingVehicles.some((vehicle) => vehicle.id === id),
  );
  const otherCount = candidates.vehicleCounts.available - leadingVehicles.length;

  function selectDriver(driver) {
    assignment.chooseDriver(driver);
    setIsChoosingDriver(false);
  }

  function renderVehicle(vehicle) {
    const isSelected = vehicle.id === assignment.vehicle?.id;
    return (
      <VehicleOption
        key={vehicle.id}
        vehicle={vehicle}
        isSuggested={vehicle.id === suggestedId}
        isAssigned={vehicle.id === reservation.vehicleId}
        isSelected={isSelected}
        onPress={assignment.chooseVehicle}
      >
        {isSelected && (
          <SelectedDriver
            reservation={reservation}
            driver={assignment.driver}
            onChange={() => setIsChoosingDriver(true)}
          />
        )}
      </VehicleOption>
    );
  }

  const listHeader = (
    <View style={styles.stack}>
      {header}
      {leadingVehicles.map(renderVehicle)}
      {otherCount > 0 && (
        <SectionHeader
          title={t(leadingVehicles.length > 0 ? 'assignmentSheet.alsoFree' : 'assignmentSheet.free')}
          detail={String(otherCount)}
          aside={t('assignmentSheet.nearestFirst')}
        />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={otherVehicles}
        keyExtractor={(vehicle) => vehicle.id}
        renderItem={({ item }) => renderVehicle(item)}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <ListFooter
            reservation={reservation}
            candidates={candidates}
            assignment={assignment}
            search={search}
          />
        }
        contentContainerStyle={[styles.stack, styles.content]}
        // Android's sheet would otherwise take the list's downward drags.
        nestedScrollEnabled
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isChoosingDriver && (
        <DriverPicker
          reservation={reservation}
          selectedDriver={assignment.driver}
          onSelect={selectDriver}
          onClose={() => setIsChoosingDriver(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  hint: { textAlign: 'center' },
});
