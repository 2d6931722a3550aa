import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, spacing } from '@redlane/common/theme';
import { replaceEqualDeep } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useTheme } from '../../theme/ThemeProvider';
import { describeSyncError } from './describeSyncError';
import { ReportTypeTile } from './ReportTypeTile';
import { SyncBadge } from './SyncBadge';
import { isNeverSaved, useOpenReport } from './usePhoneReports';

/** What the report needs from its author, as `{ message, actionLabel, screenName, tone }`, or null. */
function findNextStep(t, report) {
  if (report.syncState === 'conflict') {
    const message = t('reportList.editedElsewhere');
    return { message, actionLabel: t('reportList.chooseCopy'), screenName: 'ReportConflict' };
  }
  if (report.syncError) {
    const message = describeSyncError(t, report);
    return { message, actionLabel: t('reportList.review'), screenName: 'ReportDetail', tone: 'danger' };
  }
  if (!report.hasDraft || isNeverSaved(report)) return null;
  return {
    message: t('reportList.unsavedChanges'),
    actionLabel: t('reportList.continue'),
    screenName: 'ReportForm',
  };
}

function NextStepRow({ reportId, message, actionLabel, screenName, tone }) {
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <CardSection onPress={() => navigation.navigate(screenName, { reportId })} style={styles.nextStep}>
      <Text variant="small" color="textSecondary" tone={tone} style={styles.grow}>
        {message}
      </Text>
      <Text weight="semibold" color="primaryText">
        {actionLabel}
      </Text>
      <ChevronRight size={16} color={colors.primaryText} />
    </CardSection>
  );
}

function ReportFacts({ report, showsDate }) {
  const { t, getDate, formatRelativeDay, formatTime } = useLocale();
  const { colors } = useTheme();
  const photoCount = report.photoIds.length;

  return (
    <Row gap={spacing.xs} style={styles.facts}>
      <Text variant="small" color="textTertiary" numberOfLines={1} style={styles.shrink}>
        {showsDate ? formatRelativeDay(getDate(report.startedAt)) : t(`reportType.${report.type}`)}
      </Text>
      <Text variant="small" color="textTertiary">
        {`· ${formatTime(report.startedAt)}${photoCount > 0 ? ' ·' : ''}`}
      </Text>
      {photoCount > 0 && (
        <>
          <ImageIcon size={14} color={colors.textTertiary} />
          <Text
            variant="small"
            color="textTertiary"
            aria-label={t('report.photoCount', { count: photoCount })}
          >
            {photoCount}
          </Text>
        </>
      )}
    </Row>
  );
}

/** A report that the phone holds is merged anew, into an equal object, at each autosave of any other. */
function arePropsEqual(previousProps, props) {
  return replaceEqualDeep(previousProps, props) === previousProps;
}

/** A report of the server or of useMergedReports. `showsDate` is for a list without day headers. */
export const ReportCard = memo(function ReportCard({ report, showsDate }) {
  const { t } = useLocale();
  const { tones } = useTheme();
  const { user } = useAccount();
  const openReport = useOpenReport();
  const nextStep = findNextStep(t, report);

  return (
    <Card>
      <CardSection onPress={() => openReport(report)} style={styles.summary}>
        <ReportTypeTile type={report.type} />
        <View style={styles.grow}>
          <Row gap={6}>
            <Text variant="control" weight="semibold" numberOfLines={2} style={styles.shrink}>
              {report.title.trim() || t('report.untitled')}
            </Text>
            {report.approval && (
              <View role="img" aria-label={t('report.approved')}>
                <BadgeCheck size={16} color={tones.success.text} />
              </View>
            )}
          </Row>
          {report.authorId !== user.id && (
            <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.author}>
              {report.authorName}
            </Text>
          )}
          <Row gap={2} style={styles.lastLine}>
            <ReportFacts report={report} showsDate={showsDate} />
            <SyncBadge syncState={report.syncState} />
          </Row>
        </View>
      </CardSection>
      {nextStep && <NextStepRow reportId={report.id} {...nextStep} />}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nextStep: { minHeight: heights.control, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // With large text or a long badge, the badge moves to a line of its own.
  lastLine: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  facts: { flexGrow: 1, flexShrink: 1 },
  author: { marginTop: 2 },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
