import { useNavigation } from '@react-navigation/native';
import { formatVehicleName } from '@redlane/common/format/names';
import { describeVehicleWarnings } from '@redlane/common/format/vehicles';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useServerNow } from '../../hooks/useServerNow';
import { VehicleMap } from '../../components/map/VehicleMap';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { useIsOffline } from '../../hooks/useRuntime';
import { WarningStrip } from '../reservations/WarningStrip';
import { VehicleStatusActions } from './VehicleStatusActions';

const DUE_DATE_ICONS = { nextServiceDate: Wrench, insuranceExpiry: ShieldCheck };

export function VehicleSummaryCard({ vehicle }) {
  const { t, formatKilometers } = useLocale();
  const canManageFleet = useAccount().hasPrivilege('fleet.manage');
  const isOffline = useIsOffline();
  const hasPendingStatus = vehicle.status === 'in_use' && vehicle.baseStatus !== 'available';

  return (
    <Card>
      <CardSection>
        <Row>
          <Text role="heading" variant="title" style={styles.name}>
            {formatVehicleName(vehicle)}
          </Text>
          <StatusBadge status={vehicle.status} />
        </Row>
        <DetailRow label={t('vehicle.plate')} value={vehicle.plate} />
        <DetailRow label={t('vehicle.year')} value={String(vehicle.year)} />
        <DetailRow label={t('vehicle.fuel')} value={t(`fuel.${vehicle.fuel}`)} />
        <DetailRow label={t('vehicle.seats')} value={t('vehicleDetail.seats', { count: vehicle.seats })} />
        <DetailRow label={t('vehicle.mileageKm')} value={formatKilometers(vehicle.mileageKm)} />
      </CardSection>
      {hasPendingStatus && <WarningStrip text={t(`vehicleDetail.afterTrip.${vehicle.baseStatus}`)} />}
      {canManageFleet && <VehicleStatusActions vehicle={vehicle} isDisabled={isOffline} />}
      {canManageFleet && isOffline && (
        <WarningStrip tone="neutral" text={t('vehicleDetail.statusNeedsConnection')} />
      )}
    </Card>
  );
}

/** Without fleet.track the server sends the position's age but not its coordinates. */
export function VehicleLocationCard({ vehicle }) {
  const { t, formatAge, formatDateTime } = useLocale();
  const navigation = useNavigation();
  const now = useServerNow();
  const hasMap = useCanOpenScreen()('LiveMap') && vehicle.lastLat !== null;
  const { id, lastSeenAt } = vehicle;

  if (hasMap) {
    return (
      <Card>
        <VehicleMap vehicle={vehicle} />
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={t('vehicleDetail.showOnMap')}
          subtitle={formatDateTime(lastSeenAt)}
          onPress={() => navigation.navigate('LiveMap', { vehicleId: id })}
        />
      </Card>
    );
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={lastSeenAt ? MapPin : MapPinOff} />}
        title={lastSeenAt ? t('fleet.lastSeen', { age: formatAge(lastSeenAt, now) }) : t('fleet.neverSeen')}
        subtitle={lastSeenAt ? formatDateTime(lastSeenAt) : t('vehicleDetail.noPositionDetail')}
      />
    </Card>
  );
}

export function VehicleDueDatesCard({ vehicle }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const warnings = describeVehicleWarnings(locale, vehicle);

  function renderDueDate([fieldName, icon]) {
    const date = vehicle[fieldName];
    const warning = warnings.find((candidate) => candidate.fieldName === fieldName);
    return (
      <ListRow
        key={fieldName}
        leading={<IconTile icon={icon} tone={warning?.tone} />}
        title={t(`vehicle.${fieldName}`)}
        subtitle={warning?.title}
        trailing={
          <Text weight="medium" color={date ? 'text' : 'textTertiary'} tone={warning?.tone}>
            {date ? formatDate(date) : t('form.notSet')}
          </Text>
        }
      />
    );
  }

  return <Card>{Object.entries(DUE_DATE_ICONS).map(renderDueDate)}</Card>;
}

const styles = StyleSheet.create({ name: { flex: 1 } });
