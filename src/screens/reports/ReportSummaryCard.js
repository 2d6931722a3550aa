import { useNavigation } from '@react-navigation/native';
import { downloadReportPdf } from '@redlane/common/api/reports';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline, useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { ReportTypeTile } from './ReportTypeTile';
import { SyncBadge } from './SyncBadge';

function SharePdfAction({ report }) {
  const { t, language } = useLocale();
  const { device, apiClient } = useRuntime();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const [isSharing, setIsSharing] = useState(false);

  async function shareReport() {
    setIsSharing(true);
    try {
      const file = await downloadReportPdf(apiClient, report.id, language);
      await device.sharePdf({ ...file, title: report.title });
    } catch (error) {
      showError(error);
    }
    setIsSharing(false);
  }

  return (
    <CardAction
      icon={Share}
      label={t('reportDetail.sharePdf')}
      isBusy={isSharing}
      isDisabled={isOffline || report.hasUnsentEdit}
      onPress={shareReport}
    />
  );
}

export function ReportSummaryCard({ report }) {
  const { t, formatDateTime } = useLocale();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { approval } = report;

  return (
    <Card>
      <CardSection style={styles.summary}>
        <Text role="heading" variant="title" selectable>
          {report.title}
        </Text>
        <Row gap={spacing.md}>
          <ReportTypeTile type={report.type} />
          <View style={styles.grow}>
            <Text weight="semibold">{report.authorName}</Text>
            <Text variant="small" color="textTertiary">
              {t(`reportType.${report.type}`)}
            </Text>
          </View>
          <SyncBadge syncState={report.syncState} />
        </Row>
      </CardSection>
      {approval && (
        <ListRow
          leading={<IconTile icon={BadgeCheck} tone="success" />}
          title={t('reportDetail.approvedBy', { name: approval.approverName })}
          subtitle={joinDetails(
            formatDateTime(approval.approvedAt),
            approval.version !== report.version && t('reportDetail.version', { version: approval.version }),
          )}
        />
      )}
      <CardActions>
        {report.allowedActions.includes('edit') && (
          <CardAction
            icon={Pencil}
            label={t(report.authorId === user.id ? 'actions.edit' : 'reportDetail.correct')}
            onPress={() => navigation.navigate('ReportForm', { reportId: report.id })}
          />
        )}
        <SharePdfAction report={report} />
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.lg },
  grow: { flex: 1 },
});
