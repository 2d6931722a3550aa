import { Modal, Stack, Text, UnstyledButton } from '@mantine/core';
import { joinDetails } from '@redlane/common/format/names';
import {
  getReportFieldLabel,
  listDifferingFields,
  REPORT_CONTENT_FIELDS,
} from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReportVersions } from '@redlane/common/queries/reports';
import { ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { StackedCell } from '../../components/DataTable';
import { DetailSection } from '../../components/DetailPanel';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import rowClasses from '../reservations/ReservationRow.module.css';
import { ComparedFields } from './ComparedFields';
import { PhotoViewer } from './PhotoViewer';

function VersionDialog({ version, previousVersion, onClose }) {
  const { t, formatDateTime } = useLocale();
  const [photoIndex, setPhotoIndex] = useState(null);
  useFocusRestore();

  return (
    <Modal
      opened
      size="lg"
      title={t('reportDetail.version', { version: version.version })}
      onClose={onClose}
      closeOnEscape={photoIndex === null}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
    >
      <Stack gap="lg">
        <div>
          <Text fw={600}>{joinDetails(version.editorName, formatDateTime(version.updatedAt))}</Text>
          {previousVersion && <Text c="dimmed">{t('reportDetail.changesMarked')}</Text>}
        </div>
        <ComparedFields
          report={version}
          otherReport={previousVersion ?? version}
          fields={REPORT_CONTENT_FIELDS}
          onOpenPhoto={setPhotoIndex}
        />
      </Stack>
      {photoIndex !== null && (
        <PhotoViewer photos={version.photos} initialIndex={photoIndex} onClose={() => setPhotoIndex(null)} />
      )}
    </Modal>
  );
}

function VersionRow({ version, previousVersion, onOpen }) {
  const { t, formatDateTime } = useLocale();
  const changedFields = previousVersion ? listDifferingFields(version, previousVersion) : [];
  const changedLabels = changedFields.map((field) => getReportFieldLabel(t, field, version)).join(', ');

  return (
    <UnstyledButton className={rowClasses.row} onClick={onOpen}>
      <StackedCell
        primary={joinDetails(t('reportDetail.version', { version: version.version }), changedLabels)}
        secondary={joinDetails(version.editorName, formatDateTime(version.updatedAt))}
      />
      <ChevronRight size={16} color="var(--color-text-tertiary)" aria-hidden />
    </UnstyledButton>
  );
}

/** Every version that the server keeps, newest first, each with what it changed. */
export function ReportVersions({ reportId }) {
  const { t } = useLocale();
  const query = useReportVersions(reportId);
  const [openPair, setOpenPair] = useState(null);

  function renderVersion(version, index, versions) {
    const pair = { version, previousVersion: versions[index + 1] };
    return <VersionRow key={version.version} {...pair} onOpen={() => setOpenPair(pair)} />;
  }

  return (
    <DetailSection title={t('reportDetail.versions')}>
      <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(versions) => versions.map(renderVersion)}
      </QueryState>
      <ShowMoreButton query={query} />
      {openPair && <VersionDialog {...openPair} onClose={() => setOpenPair(null)} />}
    </DetailSection>
  );
}
