import { Group, Text } from '@mantine/core';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PlateChip } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';
import { useIsWideTable } from '../../hooks/useIsWideTable';
import { ApprovalBadge, ReportTypeTile } from './ReportBadges';

function TitleCell({ report: { type, title, photoIds } }) {
  const { t } = useLocale();
  const photoCount = photoIds.length > 0 && t('report.photoCount', { count: photoIds.length });

  return (
    <Group gap="md" wrap="nowrap">
      <ReportTypeTile type={type} />
      <StackedCell primary={title} secondary={joinDetails(t(`reportType.${type}`), photoCount)} />
    </Group>
  );
}

function ReservationCell({ reservation }) {
  if (!reservation) return null;

  return (
    <Group gap="2px 8px">
      {formatReservationNumber(reservation)}
      {reservation.plate && <PlateChip plate={reservation.plate} />}
    </Group>
  );
}

export function useReportColumns({ hasPanel }) {
  const { t, getDate, formatRelativeDay, formatTime } = useLocale();
  const isWide = useIsWideTable(hasPanel);

  return [
    { header: t('reportDetail.title'), renderCell: (report) => <TitleCell report={report} /> },
    {
      header: t('reportList.filters.author'),
      width: isWide ? 180 : 136,
      renderCell: ({ authorName }) => <Text truncate>{authorName}</Text>,
    },
    isWide && {
      header: t('report.reservationId'),
      width: 190,
      renderCell: ({ reservation }) => <ReservationCell reservation={reservation} />,
    },
    {
      header: t('report.startedAt'),
      width: 152,
      renderCell: ({ startedAt }) => (
        <StackedCell primary={formatRelativeDay(getDate(startedAt))} secondary={formatTime(startedAt)} />
      ),
    },
    {
      header: t('reportList.filters.approval'),
      width: 124,
      renderCell: (report) => <ApprovalBadge report={report} />,
    },
  ];
}
