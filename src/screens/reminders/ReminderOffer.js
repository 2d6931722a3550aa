import { useLocale } from '@redlane/common/locales/LocaleProvider';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSync } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';

const OFFERED_ACCESSES = ['askable', 'inexact'];

/** Offers reminders beside a driver's trips, until they are on or the driver declines. Settings can still turn them on. */
export function ReminderOffer() {
  const { t } = useLocale();
  const { settingsStore } = useRuntime();
  const { reminders } = useSync();
  const access = useStore(reminders.store, (state) => state.access);
  const isDeclined = useStore(settingsStore, (settings) => settings.isReminderOfferDeclined);
  if (isDeclined || !OFFERED_ACCESSES.includes(access)) return null;

  const declineOffer = () => settingsStore.setState({ isReminderOfferDeclined: true });

  async function acceptOffer() {
    await reminders.requestAccess();
    // Android stays askable after a first refusal.
    if (reminders.store.getState().access === access) declineOffer();
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={AlarmClock} tone="info" />}
        title={t(`reminders.offers.${access}`)}
        subtitle={t(`reminders.states.${access}.detail`)}
      />
      <CardActions>
        <CardAction icon={X} label={t('reminders.decline')} onPress={declineOffer} />
        <CardAction
          isEmphasized
          icon={Check}
          label={t(`reminders.states.${access}.action`)}
          onPress={acceptOffer}
        />
      </CardActions>
    </Card>
  );
}
