import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReports } from '@redlane/common/queries/reports';
import { FileText, Plus } from 'lucide-react';
import { DataTable } from '../../components/DataTable';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { ExportMenu } from '../../components/ExportMenu';
import { Page, Toolbar } from '../../components/Page';
import { useAccount } from '../../hooks/useAccount';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ReportChips, ReportFilters } from './ReportFilters';
import { ReportPageForms } from './ReportPageForms';
import { ReportPanel } from './ReportPanel';
import { useReportColumns } from './useReportColumns';

const DEFAULT_FILTERS = { q: '', type: null, authorId: null, date: null, approved: null };

export function ReportsPage() {
  const { t } = useLocale();
  const canWrite = useAccount().hasPrivilege('reports.write');
  const { filters, setFilters, isFiltered, clearFilters } = useUrlFilters(DEFAULT_FILTERS);
  const formParams = useUrlFilters({ new: null, reservationId: null });
  const { recordId, getRecordUrl, closeRecord } = useOpenRecord('/reports');
  const reportsQuery = useReports(filters);
  const columns = useReportColumns({ hasPanel: Boolean(recordId) });

  const addButton = canWrite && (
    <Button
      variant="default"
      leftSection={<Plus size={16} />}
      onClick={() => formParams.setFilters({ new: 1 })}
    >
      {t('reportList.add')}
    </Button>
  );
  const noReports = (
    <EmptyState
      icon={FileText}
      title={t('reportList.empty.title')}
      message={t(canWrite ? 'reportTable.emptyMessage' : 'reportList.empty.readOnlyMessage')}
    >
      {addButton}
    </EmptyState>
  );

  return (
    <Page detail={recordId && <ReportPanel key={recordId} reportId={recordId} onClose={closeRecord} />}>
      <Toolbar
        actions={
          <>
            <ExportMenu resource="reports" filters={filters} />
            {addButton}
          </>
        }
      >
        <ReportFilters filters={filters} setFilters={setFilters} />
      </Toolbar>
      <DataTable
        label={t('sections.reports')}
        query={reportsQuery}
        filters={filters}
        columns={columns}
        getRecordUrl={getRecordUrl}
        selectedId={recordId}
        chips={<ReportChips filters={filters} setFilters={setFilters} />}
        emptyState={isFiltered ? <NoMatchState onClearFilters={clearFilters} /> : noReports}
      />
      <ReportPageForms formParams={formParams} canWrite={canWrite} />
    </Page>
  );
}
