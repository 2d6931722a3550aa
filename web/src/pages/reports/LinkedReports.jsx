import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReports } from '@redlane/common/queries/reports';
import { Link } from 'react-router';
import { StackedCell } from '../../components/DataTable';
import { DetailSection } from '../../components/DetailPanel';
import { QueryState } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useAccount } from '../../hooks/useAccount';
import rowClasses from '../reservations/ReservationRow.module.css';
import { ApprovalBadge } from './ReportBadges';

function ReportRow({ report }) {
  const { t, formatDateTime } = useLocale();
  const { id, title, type, authorName, startedAt } = report;

  return (
    <Link to={`/reports/${id}`} className={rowClasses.row}>
      <StackedCell
        primary={title}
        secondary={joinDetails(t(`reportType.${type}`), authorName, formatDateTime(startedAt))}
      />
      <ApprovalBadge report={report} />
    </Link>
  );
}

/** A DetailSection with the reservation's reports that the user may read. Nothing without any. */
export function LinkedReports({ reservationId }) {
  const { t } = useLocale();
  const canOpenReports = useAccount().hasPrivilege('reports.write', 'reports.viewAll', 'reports.review');
  const query = useReports({ reservationId }, { enabled: canOpenReports });
  if (!query.error && !query.data?.length) return null;

  return (
    <DetailSection title={t('reportList.linkedTitle')}>
      <QueryState query={query}>
        {(reports) => reports.map((report) => <ReportRow key={report.id} report={report} />)}
      </QueryState>
      <ShowMoreButton query={query} />
    </DetailSection>
  );
}
