import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useTimeline } from '@redlane/common/queries/reservations';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { Card } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { CancelAction } from './CancelAction';
import { Timeline } from './Timeline';

export function TimelineCard({ reservation, refetchInterval }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id: reservationId, allowedActions } = reservation;
  const timelineQuery = useTimeline(reservationId, { refetchInterval });
  const canAddReport = allowedActions.includes('addReport');
  const canCancel = allowedActions.includes('cancel');

  return (
    <Card>
      <Timeline reservation={reservation} query={timelineQuery} />
      {(canAddReport || canCancel) && (
        <CardActions>
          {canAddReport && (
            <CardAction
              icon={FilePlus}
              label={t('reservationActions.addReport')}
              onPress={() => navigation.navigate('ReportForm', { reservationId })}
            />
          )}
          {canCancel && <CancelAction reservation={reservation} />}
        </CardActions>
      )}
    </Card>
  );
}
