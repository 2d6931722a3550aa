import { useNavigation } from '@react-navigation/native';
import { formatVehicleName } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUnassignReservation } from '@redlane/common/queries/assignment';
import Repeat from 'lucide-react-native/icons/repeat';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { PlateChip } from '../../components/PlateChip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/useRuntime';
import { ContactRow } from './ContactRow';
import { useConfirmedAction } from './useConfirmedAction';

/** The assigned driver and vehicle. */
export function DriverCard({ reservation }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { id: reservationId, vehicle, driver, alerts, allowedActions } = reservation;
  const unassignMutation = useUnassignReservation(reservationId);
  const unassignReservation = useConfirmedAction(reservation, 'unassign', unassignMutation);

  return (
    <Card>
      <ContactRow contact={driver}>
        <Row style={styles.vehicle}>
          <PlateChip plate={vehicle.plate} />
          <Text variant="small" color="textTertiary" style={styles.vehicleName}>
            {formatVehicleName(vehicle)}
          </Text>
        </Row>
      </ContactRow>
      {allowedActions.includes('unassign') && (
        <CardActions>
          <CardAction
            icon={UserX}
            label={t('reservationActions.unassign')}
            isBusy={unassignMutation.isPending}
            isDisabled={isOffline}
            onPress={unassignReservation}
          />
          <CardAction
            icon={Repeat}
            label={t('reservationActions.reassign')}
            isEmphasized={alerts.length > 0}
            onPress={() => navigation.navigate('Assignment', { reservationId })}
          />
        </CardActions>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { flexWrap: 'wrap', rowGap: 2 },
  vehicleName: { flexShrink: 1 },
});
