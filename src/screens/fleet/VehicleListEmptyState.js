import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

/** `onAddVehicle` is missing for a user who may not add one. */
export function VehicleListEmptyState({ onAddVehicle }) {
  const { t } = useLocale();

  if (!onAddVehicle) {
    return (
      <EmptyState scene="van" title={t('fleet.empty.title')} message={t('fleet.empty.readOnlyMessage')} />
    );
  }

  return (
    <EmptyState scene="van" icon={Plus} title={t('fleet.empty.title')} message={t('fleet.empty.message')}>
      <Card>
        <ListRow
          leading={<IconTile icon={CarFront} />}
          title={t('fleet.empty.plateStep')}
          subtitle={t('fleet.empty.plateStepDetail')}
        />
        <ListRow
          leading={<IconTile icon={CalendarClock} />}
          title={t('fleet.empty.datesStep')}
          subtitle={t('fleet.empty.datesStepDetail')}
        />
        <ListRow
          leading={<IconTile icon={Route} />}
          title={t('fleet.empty.assignStep')}
          subtitle={t('fleet.empty.assignStepDetail')}
        />
      </Card>
      <Button icon={Plus} label={t('fleet.add')} onPress={onAddVehicle} />
    </EmptyState>
  );
}
