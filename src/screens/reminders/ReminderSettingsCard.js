import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSync } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function ReminderSettingsCard() {
  const { t } = useLocale();
  const { links } = useDevice();
  const { reminders } = useSync();
  const { showError } = useToast();
  const state = useStore(reminders.store, ({ access, hasFailed }) => (hasFailed ? 'failed' : access));
  if (state === null) return null;

  const settingsAction = { icon: ExternalLink, onPress: () => links.openSystemSettings().catch(showError) };
  const accessAction = { icon: Check, onPress: reminders.requestAccess };
  const { icon, tone, action } = {
    granted: { icon: AlarmClock, tone: 'success', action: settingsAction },
    inexact: { icon: AlarmClock, tone: 'warning', action: accessAction },
    askable: { icon: AlarmClockOff, tone: 'neutral', action: accessAction },
    denied: { icon: AlarmClockOff, tone: 'warning', action: settingsAction },
    failed: { icon: AlarmClockOff, tone: 'danger', action: { icon: RefreshCw, onPress: reminders.refresh } },
  }[state];

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={joinDetails(t('reminders.name'), t(`reminders.states.${state}.label`))}
        subtitle={t(`reminders.states.${state}.detail`)}
      />
      <CardActions>
        <CardAction label={t(`reminders.states.${state}.action`)} {...action} />
      </CardActions>
    </Card>
  );
}
