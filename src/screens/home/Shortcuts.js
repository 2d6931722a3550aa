import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CarFront from 'lucide-react-native/icons/car-front';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Logs from 'lucide-react-native/icons/logs';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

const MAX_COLUMN_COUNT = 4;

const SCREEN_ICONS = {
  ReservationList: CalendarDays,
  LiveMap: MapIcon,
  VehicleList: CarFront,
  ReportList: FileText,
  ReportForm: FilePlus,
  Absences: CalendarOff,
  SavedAddressList: MapPinned,
  UserList: Users,
  ProfileList: ShieldCheck,
  ClientList: Building,
  Activity: Logs,
};

function useShortcutScreenNames() {
  const { hasPrivilege } = useAccount();
  const canOpenScreen = useCanOpenScreen();
  // Everyone may open the report screens, but not everyone has a use for them.
  const isHidden = {
    ReportList: !hasPrivilege('reports.write', 'reports.viewAll', 'reports.review'),
    ReportForm: !hasPrivilege('reports.write') || hasPrivilege('reservations.assign'),
  };
  return Object.keys(SCREEN_ICONS).filter((name) => canOpenScreen(name) && !isHidden[name]);
}

/** A grid of one would look empty. */
function SingleShortcut({ screenName }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={SCREEN_ICONS[screenName]} />}
        title={t(`home.shortcuts.${screenName}`)}
        onPress={() => navigation.navigate(screenName)}
      />
    </Card>
  );
}

function ShortcutGrid({ screenNames }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  // Rows of nearly equal length: six shortcuts make two rows of three.
  const columnCount = Math.ceil(screenNames.length / Math.ceil(screenNames.length / MAX_COLUMN_COUNT));

  function renderShortcut(screenName) {
    const Icon = SCREEN_ICONS[screenName];
    const label = t(`home.shortcuts.${screenName}`);
    return (
      <Touchable
        key={screenName}
        aria-label={label}
        onPress={() => navigation.navigate(screenName)}
        style={[styles.shortcut, { width: `${Math.floor(100 / columnCount)}%` }]}
        pressedStyle={styles.pressed}
      >
        <Icon size={22} color={colors.text} strokeWidth={1.75} />
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <View style={styles.grid}>{screenNames.map(renderShortcut)}</View>
    </Card>
  );
}

export function Shortcuts() {
  const screenNames = useShortcutScreenNames();
  return screenNames.length === 1 ? (
    <SingleShortcut screenName={screenNames[0]} />
  ) : (
    <ShortcutGrid screenNames={screenNames} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  shortcut: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm, borderRadius: radii.small },
  pressed: { backgroundColor: colors.fill },
  label: { textAlign: 'center' },
}));
