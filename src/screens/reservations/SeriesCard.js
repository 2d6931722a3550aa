import { useNavigation } from '@react-navigation/native';
import { describeRecurrence } from '@redlane/common/format/series';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Repeat from 'lucide-react-native/icons/repeat';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

/** How an occurrence repeats. It opens the list of its series. */
export function SeriesCard({ reservation: { seriesId, series } }) {
  const locale = useLocale();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Repeat} />}
        title={describeRecurrence(locale, series)}
        subtitle={locale.t('series.showAll')}
        onPress={() => navigation.push('ReservationList', { seriesId })}
      />
    </Card>
  );
}
