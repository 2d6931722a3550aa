import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservations } from '@redlane/common/queries/reservations';
import { usePeople } from '@redlane/common/queries/users';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

function StepRow({ name, icon, screenName, isDone }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const title = t(`home.firstSteps.${name}`);
  if (isDone) {
    return (
      <ListRow
        leading={<IconTile icon={Check} tone="success" />}
        title={title}
        subtitle={t('home.firstSteps.done')}
      />
    );
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={t(`home.firstSteps.${name}Detail`)}
      onPress={() => navigation.navigate(screenName)}
    />
  );
}

/** What a new organization needs before its first trip. It lists the steps that the user may take, until all are done. */
export function FirstStepsCard({ vehicleCount }) {
  const { t } = useLocale();
  const canOpenScreen = useCanOpenScreen();
  const queryOptions = { subscribed: useIsScreenVisible() };
  const drivers = usePeople({ isDriver: true, limit: 1 }, queryOptions).data;
  const reservations = useReservations({ order: 'desc', limit: 1 }, queryOptions).data;
  if (!drivers || !reservations) return null;

  const steps = [
    { name: 'vehicle', icon: CarFront, screenName: 'VehicleForm', isDone: vehicleCount > 0 },
    { name: 'driver', icon: UserPlus, screenName: 'UserForm', isDone: drivers.length > 0 },
    { name: 'trip', icon: CalendarPlus, screenName: 'ReservationForm', isDone: reservations.length > 0 },
  ].filter(({ screenName }) => canOpenScreen(screenName));
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card>
      <CardHeader
        title={t('home.firstSteps.title')}
        aside={t('home.firstSteps.progress', { doneCount, stepCount: steps.length })}
      />
      {steps.map((step) => (
        <StepRow key={step.name} {...step} />
      ))}
    </Card>
  );
}
