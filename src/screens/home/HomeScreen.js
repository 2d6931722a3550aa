import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Plus from 'lucide-react-native/icons/plus';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen, ScrollContent } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

export function HomeScreen({ navigation }) {
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();

  return (
    <>
      <HomeHeader />
      <Screen>
        <ScrollContent>
          <Shortcuts />
        </ScrollContent>
        {hasPrivilege('reservations.create') && (
          <BottomBar>
            <Button
              icon={Plus}
              label={t('home.newReservation')}
              onPress={() => navigation.navigate('ReservationForm')}
            />
          </BottomBar>
        )}
      </Screen>
    </>
  );
}
