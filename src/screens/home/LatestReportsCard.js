import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SkeletonRows } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { useTheme } from '../../theme/ThemeProvider';
import { ReportTypeTile } from '../reports/ReportTypeTile';
import { SyncBadge } from '../reports/SyncBadge';
import { useMergedReports, useOpenReport } from '../reports/usePhoneReports';

const MAX_ROW_COUNT = 3;

/** Only a report that still needs something gets a whole badge, which takes room from its title. */
function SyncMark({ syncState }) {
  const { t } = useLocale();
  const { tones } = useTheme();
  if (syncState !== 'synced') return <SyncBadge syncState={syncState} />;

  return (
    <View role="img" aria-label={t('status.synced')}>
      <CloudCheck size={18} color={tones.success.text} />
    </View>
  );
}

/** The latest of the reports that the user may read: their own, or everyone's. */
export function LatestReportsCard() {
  const { t, formatDateTime } = useLocale();
  const { user } = useAccount();
  const navigation = useNavigation();
  const openReport = useOpenReport();
  const { query, reports } = useMergedReports({}, useRefreshWhileVisible());
  if (query.error && !query.data && reports.length === 0) return null;

  return (
    <Card>
      <CardHeader
        title={t('home.reports.title')}
        aside={t('home.seeAll')}
        onPress={() => navigation.navigate('ReportList')}
      />
      {reports.slice(0, MAX_ROW_COUNT).map((report) => (
        <ListRow
          key={report.id}
          leading={<ReportTypeTile type={report.type} />}
          title={report.title || t('home.reports.untitled')}
          subtitle={joinDetails(
            formatDateTime(report.startedAt),
            report.authorId !== user.id && report.authorName,
          )}
          trailing={report.authorId === user.id ? <SyncMark syncState={report.syncState} /> : undefined}
          onPress={() => openReport(report)}
        />
      ))}
      {query.isPending && reports.length === 0 && <SkeletonRows rowCount={2} />}
      {query.data && reports.length === 0 && (
        <ListRow
          leading={<IconTile icon={FileText} />}
          title={t('home.reports.none')}
          subtitle={t('home.reports.noneDetail')}
        />
      )}
    </Card>
  );
}
