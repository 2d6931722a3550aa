import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';

export function HomeScreen({ navigation }) {
  const { t } = useLocale();

  return (
    <Screen>
      <ScrollContent>
        <Card>
          <ListRow title={t('fleet.title')} onPress={() => navigation.navigate('VehicleList')} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
