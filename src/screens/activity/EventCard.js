import { useNavigation } from '@react-navigation/native';
import { describeEvent } from '@redlane/common/format/activity';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, spacing } from '@redlane/common/theme';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import Webhook from 'lucide-react-native/icons/webhook';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { ChangeLine } from './ChangeLine';

const COLLAPSED_LINE_COUNT = 4;
const KIND_TONES = { creation: 'success', update: 'info', deletion: 'danger' };

/** `idParam` names the route param that takes the record's id. */
const RECORD_TYPES = {
  organization: { icon: Settings, screenName: 'OrganizationSettings' },
  user: { icon: User, screenName: 'UserDetail', idParam: 'userId' },
  profile: { icon: Shield, screenName: 'ProfileForm', idParam: 'profileId' },
  client: { icon: Building2, screenName: 'ClientForm', idParam: 'clientId' },
  vehicle: { icon: CarFront, screenName: 'VehicleDetail', idParam: 'vehicleId' },
  absence: { icon: CalendarOff, screenName: 'Absences' },
  reservation: { icon: CalendarDays, screenName: 'ReservationDetail', idParam: 'reservationId' },
  report: { icon: FileText, screenName: 'ReportDetail', idParam: 'reportId' },
  savedAddress: { icon: Star, screenName: 'SavedAddressList' },
  apiKey: { icon: KeyRound },
  webhook: { icon: Webhook },
};

function ChangeLines({ lines }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  // Hiding a single line behind a button would save no space.
  const isCollapsible = lines.length > COLLAPSED_LINE_COUNT;
  const visibleLines = isCollapsible && !isExpanded ? lines.slice(0, COLLAPSED_LINE_COUNT - 1) : lines;

  return (
    <CardSection style={styles.lines}>
      {visibleLines.map((line) => (
        <ChangeLine key={line.key} line={line} />
      ))}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="small" weight="semibold" color="textSecondary">
            {isExpanded
              ? t('activity.showLess')
              : t('activity.showMore', { count: lines.length - visibleLines.length })}
          </Text>
        </Touchable>
      )}
    </CardSection>
  );
}

export const EventCard = memo(function EventCard({ event }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const { kind, title, actorText, lines } = describeEvent(locale, event);
  const { icon = FileText, screenName, idParam } = RECORD_TYPES[event.recordType] ?? {};
  const canOpenRecord = kind !== 'deletion' && canOpenScreen(screenName);

  function navigateToRecord() {
    navigation.push(screenName, idParam && { [idParam]: event.recordId });
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} tone={KIND_TONES[kind]} />}
        title={joinDetails(title, event.recordLabel)}
        subtitle={joinDetails(locale.formatTime(event.createdAt), actorText)}
        onPress={canOpenRecord ? navigateToRecord : undefined}
      />
      {lines.length > 0 && <ChangeLines lines={lines} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  toggle: {
    minHeight: heights.control,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
