import { useNavigation } from '@react-navigation/native';
import { describeNotification } from '@redlane/common/format/notifications';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useMarkNotificationRead } from '@redlane/common/queries/notifications';
import { heights, radii, spacing } from '@redlane/common/theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { getTargetRoute } from './getTargetRoute';

const ICONS = {
  trip: CalendarCheck,
  changed: CalendarClock,
  removed: CalendarX,
  started: Navigation,
  warning: TriangleAlert,
  late: Clock,
  incident: Siren,
  service: Wrench,
  insurance: ShieldAlert,
};

/** The dot of an unread notification, which is also its "Mark as read" button. */
function UnreadDot({ isBusy, onPress }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('notifications.markRead')}
      disabled={useIsOffline() || isBusy}
      onPress={onPress}
      style={styles.dotButton}
    >
      {isBusy ? <ActivityIndicator color={colors.textTertiary} /> : <View style={styles.dot} />}
    </Touchable>
  );
}

export const NotificationCard = memo(function NotificationCard({ notification }) {
  const locale = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const { showError } = useToast();
  const readMutation = useMarkNotificationRead();
  const { title, text, detail, tone, icon, target } = describeNotification(locale, notification);
  const isUnread = notification.readAt === null;

  /** The record opens offline too, and the notification then stays unread. */
  function openTarget() {
    if (isUnread) readMutation.mutate(notification.id);
    const { name, params } = getTargetRoute(target);
    if (canOpenScreen(name)) navigation.navigate(name, params);
    else showError({ code: 'missing_privilege' });
  }

  return (
    <Card>
      <View>
        <CardSection onPress={openTarget} style={styles.content}>
          <IconTile icon={ICONS[icon]} tone={isUnread ? tone : 'neutral'} />
          <View style={styles.texts}>
            <Text
              weight={isUnread ? 'semibold' : 'medium'}
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={3}>
              {text}
            </Text>
            {Boolean(detail) && (
              <Text variant="small" color="textSecondary" numberOfLines={2}>
                {detail}
              </Text>
            )}
            <Text variant="caption" color="textTertiary" numberOfLines={1} isTabular>
              {joinDetails(locale.formatTime(notification.createdAt), notification.actorName)}
            </Text>
          </View>
        </CardSection>
        {isUnread && (
          <UnreadDot
            isBusy={readMutation.isPending}
            onPress={() => readMutation.mutate(notification.id, { onError: showError })}
          />
        )}
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  content: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  title: { paddingRight: spacing.xl },
  dotButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: heights.control,
    height: heights.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primaryText },
}));
