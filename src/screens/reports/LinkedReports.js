import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { QueryErrorNotice } from '../../components/QueryError';
import { SectionHeader } from '../../components/SectionHeader';
import { ReportCard } from './ReportCard';
import { ShowMoreButton } from './ShowMoreButton';
import { useMergedReports } from './usePhoneReports';

/** The reservation's reports that the user may read, as siblings for a column of cards. Nothing without any. */
export function LinkedReports({ reservationId }) {
  const { t } = useLocale();
  const { query, reports } = useMergedReports({ reservationId });
  if (reports.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('reportList.linkedTitle')}
        detail={query.hasNextPage ? null : String(reports.length)}
      />
      <QueryErrorNotice query={query} />
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} showsDate />
      ))}
      <ShowMoreButton query={query} />
    </>
  );
}
