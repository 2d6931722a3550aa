import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import FileText from 'lucide-react-native/icons/file-text';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { ReportTypeTile } from '../reports/ReportTypeTile';
import { SyncBadge } from '../reports/SyncBadge';
import { useMergedReports, useOpenReport } from '../reports/usePhoneReports';

const MAX_ROW_COUNT = 3;

/** The latest of the reports that the user may read: their own, or everyone's. */
export function LatestReportsCard() {
  const { t, formatDateTime } = useLocale();
  const { user } = useAccount();
  const navigation = useNavigation();
  const openReport = useOpenReport();
  const { query, reports } = useMergedReports({}, useRefreshWhileVisible());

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
          trailing={<SyncBadge syncState={report.syncState} />}
          onPress={() => openReport(report)}
        />
      ))}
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
