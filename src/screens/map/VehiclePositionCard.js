import { joinDetails } from '@redlane/common/format/names';
import { describePosition, getVehiclePosition } from '@redlane/common/format/positions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { memo } from 'react';
import { Card, CardSection } from '../../components/Card';
import { VehicleSummary } from './VehicleSummary';

const PositionCard = memo(function PositionCard({ vehicle, positionText, onPress }) {
  return (
    <Card>
      <CardSection onPress={() => onPress(vehicle)}>
        <VehicleSummary vehicle={vehicle} details={joinDetails(vehicle.trip?.driverName, positionText)} />
      </CardSection>
    </Card>
  );
});

/** With a stable `onPress`, which gets the vehicle, a poll or a clock tick renders only the cards that it changes. */
export function VehiclePositionCard({ vehicle, now, onPress }) {
  const { text } = describePosition(useLocale(), getVehiclePosition(vehicle), now);
  return <PositionCard vehicle={vehicle} positionText={text} onPress={onPress} />;
}
