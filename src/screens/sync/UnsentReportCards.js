import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { Card, CardSection } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSync } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { listQueuedPhotos } from '../../sync/reports/reportEntry';
import { useTheme } from '../../theme/ThemeProvider';
import { describeSyncError } from '../reports/describeSyncError';
import { ReportTypeTile } from '../reports/ReportTypeTile';
import { SyncBadge } from '../reports/SyncBadge';
import { useOpenReport } from '../reports/usePhoneReports';

/** Says which parts of the report are still to be sent. */
export function QueuedReportCard({ report, entry }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const openReport = useOpenReport();
  const isSending = useStore(useSync().reports.store, ({ sendingReportId }) => sendingReportId === report.id);
  const photoCount = listQueuedPhotos(entry).length;

  return (
    <Card>
      <ListRow
        leading={<ReportTypeTile type={report.type} />}
        title={report.title}
        subtitle={joinDetails(
          report.hasUnsentEdit && t('sync.reportText'),
          photoCount > 0 && t('report.photoCount', { count: photoCount }),
        )}
        trailing={
          isSending ? (
            <ActivityIndicator aria-label={t('sync.sending')} color={colors.textTertiary} />
          ) : (
            <SyncBadge syncState={report.syncState} />
          )
        }
        onPress={() => openReport(report)}
      />
    </Card>
  );
}

export function RefusedReportCard({ report }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const { reports } = useSync();
  const { showError } = useToast();

  async function discardReport() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage', { title: report.title }),
      confirmLabel: t('sync.discard'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await reports.discardUnsentWork(report.id).catch(showError);
  }

  return (
    <Card>
      <ListRow
        leading={<ReportTypeTile type={report.type} />}
        title={report.title}
        trailing={
          <IconButton icon={Trash} label={t('sync.discard')} color="primaryText" onPress={discardReport} />
        }
      />
      <CardSection>
        <Text variant="small" tone="danger">
          {describeSyncError(t, report)}
        </Text>
      </CardSection>
      <CardActions>
        <CardAction
          icon={Pencil}
          label={t('actions.edit')}
          onPress={() => navigation.navigate('ReportForm', { reportId: report.id })}
        />
        <CardAction
          icon={RefreshCw}
          label={t('actions.retry')}
          onPress={() => reports.retryReport(report.id).catch(showError)}
        />
      </CardActions>
    </Card>
  );
}
