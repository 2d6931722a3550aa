import { joinDetails } from '@redlane/common/format/names';
import {
  getReportFieldLabel,
  listDifferingFields,
  REPORT_CONTENT_FIELDS,
} from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReportVersions } from '@redlane/common/queries/reports';
import { spacing } from '@redlane/common/theme';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryErrorNotice } from '../../components/QueryError';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ComparedFields } from './ComparedFields';
import { ShowMoreButton } from './ShowMoreButton';

function describeEditor({ editorName, updatedAt }, formatDateTime) {
  return joinDetails(editorName, formatDateTime(updatedAt));
}

function VersionSheet({ reportId, version, previousVersion, onClose }) {
  const { t, formatDateTime } = useLocale();

  return (
    <Sheet
      title={t('reportDetail.version', { version: version.version })}
      subtitle={describeEditor(version, formatDateTime)}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.sheetContent}>
        <ComparedFields
          reportId={reportId}
          report={version}
          otherReport={previousVersion ?? version}
          fields={REPORT_CONTENT_FIELDS}
        />
        {previousVersion && (
          <Text variant="small" color="textTertiary">
            {t('reportDetail.changesMarked')}
          </Text>
        )}
      </ScrollView>
    </Sheet>
  );
}

function VersionRow({ version, previousVersion, onPress }) {
  const { t, formatDateTime } = useLocale();
  const changedFields = previousVersion ? listDifferingFields(version, previousVersion) : [];
  const changedLabels = changedFields.map((field) => getReportFieldLabel(t, field, version)).join(', ');

  return (
    <ListRow
      leading={<Avatar name={version.editorName} size={36} />}
      title={joinDetails(t('reportDetail.version', { version: version.version }), changedLabels)}
      subtitle={describeEditor(version, formatDateTime)}
      onPress={onPress}
    />
  );
}

/** Every version that the server keeps, newest first, each with what it changed. */
export function ReportVersions({ reportId }) {
  const { t } = useLocale();
  const query = useReportVersions(reportId);
  const [sheetProps, setSheetProps] = useState(null);
  const pairs = query.data?.map((version, index) => ({ version, previousVersion: query.data[index + 1] }));
  if (!pairs && query.error?.code === 'network_error') return null;

  return (
    <>
      <SectionHeader title={t('reportDetail.versions')} />
      <QueryErrorNotice query={query} />
      {query.isPending && <SkeletonCards cardCount={1} />}
      {pairs && (
        <Card>
          {pairs.map((pair) => (
            <VersionRow key={pair.version.version} {...pair} onPress={() => setSheetProps(pair)} />
          ))}
        </Card>
      )}
      <ShowMoreButton query={query} />
      {sheetProps && <VersionSheet reportId={reportId} {...sheetProps} onClose={() => setSheetProps(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ sheetContent: { gap: spacing.sm, padding: spacing.lg } });
