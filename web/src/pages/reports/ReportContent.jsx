import { Group, Text } from '@mantine/core';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { formatReportField, getReportFieldLabel } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservation } from '@redlane/common/queries/reservations';
import { BadgeCheck, Clock } from 'lucide-react';
import { useState } from 'react';
import { PlateChip } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';
import { DetailList, DetailRow, DetailSection } from '../../components/DetailPanel';
import { Notice } from '../../components/Notice';
import { ReservationRow } from '../reservations/ReservationRow';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { ApprovalBadge, ReportTypeTile } from './ReportBadges';
import classes from './reports.module.css';
import { ReportVersions } from './ReportVersions';

const DETAIL_FIELDS = ['startedAt', 'endedAt', 'mileageStartKm', 'mileageEndKm', 'signatureName'];

function ApprovalNotice({ report: { approval, version } }) {
  const { t, formatDateTime } = useLocale();

  return (
    <Notice
      role="status"
      tone="success"
      icon={BadgeCheck}
      title={t('reportDetail.approvedBy', { name: approval.approverName })}
      message={joinDetails(
        formatDateTime(approval.approvedAt),
        approval.version !== version && t('reportDetail.version', { version: approval.version }),
      )}
    />
  );
}

function PhotoSection({ photos }) {
  const { t } = useLocale();
  const [openIndex, setOpenIndex] = useState(null);

  return (
    <DetailSection title={t('report.photoCount', { count: photos.length })}>
      <PhotoGrid photos={photos} columnCount={3} onOpen={setOpenIndex} />
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </DetailSection>
  );
}

function FactSection({ report }) {
  const locale = useLocale();

  return (
    <DetailSection>
      <DetailList>
        {DETAIL_FIELDS.filter((field) => report[field] !== null).map((field) => (
          <DetailRow key={field} label={getReportFieldLabel(locale.t, field, report)}>
            {formatReportField(report, field, locale)}
          </DetailRow>
        ))}
      </DetailList>
    </DetailSection>
  );
}

/** Leads to the reservation only when the user may read it. */
function ReservationSection({ reservation }) {
  const { t } = useLocale();
  const { data, error } = useReservation(reservation.id);
  const plateChip = reservation.plate && <PlateChip plate={reservation.plate} />;

  return (
    <DetailSection title={t('report.reservationId')}>
      {data && !error?.isAccessDenied ? (
        <ReservationRow reservation={data} trailing={plateChip} />
      ) : (
        <Group justify="space-between" mih={48}>
          <Text fw={600}>{formatReservationNumber(reservation)}</Text>
          {plateChip}
        </Group>
      )}
    </DetailSection>
  );
}

export function ReportContent({ report }) {
  const { t } = useLocale();
  const { type, body, photos, approval, reservation } = report;

  return (
    <>
      <Group gap="md" wrap="nowrap">
        <ReportTypeTile type={type} />
        <StackedCell primary={report.authorName} secondary={t(`reportType.${type}`)} />
        <Group ml="auto" flex="none">
          {!approval && <ApprovalBadge report={report} />}
        </Group>
      </Group>
      {approval && <ApprovalNotice report={report} />}
      {report.syncState === 'pending' && <Notice icon={Clock} message={t('reportDetail.photosOnTheirWay')} />}
      {body !== '' && (
        <DetailSection title={getReportFieldLabel(t, 'body', report)}>
          <Text size="md" className={classes.userText}>
            {body}
          </Text>
        </DetailSection>
      )}
      {photos.length > 0 && <PhotoSection photos={photos} />}
      <FactSection report={report} />
      {reservation && <ReservationSection reservation={reservation} />}
      {report.version > 1 && <ReportVersions reportId={report.id} />}
    </>
  );
}
