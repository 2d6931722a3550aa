import { joinDetails } from '@redlane/common/format/names';
import { describePosition, getVehiclePosition } from '@redlane/common/format/positions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Card, CardSection } from '../../components/Card';
import { VehicleSummary } from './VehicleSummary';

export function VehiclePositionCard({ vehicle, now, onPress }) {
  const { text } = describePosition(useLocale(), getVehiclePosition(vehicle), now);

  return (
    <Card>
      <CardSection onPress={onPress}>
        <VehicleSummary vehicle={vehicle} details={joinDetails(vehicle.trip?.driverName, text)} />
      </CardSection>
    </Card>
  );
}
