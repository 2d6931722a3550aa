import { Button, Group, Modal, Skeleton, Stack, Text } from '@mantine/core';
import { useApiClient } from '@redlane/common/api/ApiClientContext';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { downloadStatement } from '@redlane/common/api/statements';
import { addMonthsToMonth, getLocalMonth } from '@redlane/common/format/months';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useStatement } from '@redlane/common/queries/statements';
import { Download } from 'lucide-react';
import { useState } from 'react';
import { ClientSelect } from '../../components/form/RecordSelect';
import { MonthSelect } from '../../components/MonthSelect';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import { StatementTotals } from './StatementTotals';

const TOTALS_HEIGHT = 104;

/** The buttons are disabled until `statement` is known. */
function DownloadButtons({ statement }) {
  const { t, language, formatNumber } = useLocale();
  const client = useApiClient();
  const { startDownload, isDownloading } = useFileDownload();
  const isPastPdfLimit = statement?.tripCount > LIMITS.maxStatementPdfTrips;

  function downloadFile(format) {
    if (isDownloading) return;
    startDownload((transfer) => downloadStatement(client, statement, { format, language }, transfer));
  }

  return (
    <>
      {isPastPdfLimit && (
        <Notice message={t('statement.pdfLimit', { tripCount: formatNumber(LIMITS.maxStatementPdfTrips) })} />
      )}
      <Group justify="flex-end" gap="sm">
        {['csv', 'xlsx'].map((format) => (
          <Button key={format} variant="default" disabled={!statement} onClick={() => downloadFile(format)}>
            {t(`export.formats.${format}`)}
          </Button>
        ))}
        <Button
          leftSection={<Download size={16} />}
          disabled={!statement || isPastPdfLimit}
          onClick={() => downloadFile('pdf')}
        >
          {t('statement.downloadPdf')}
        </Button>
      </Group>
    </>
  );
}

/** Open while mounted. It starts on the last whole month unless `initialMonth` is given. */
export function StatementModal({ initialClientId, clientName, initialMonth, hasClientChoice, onClose }) {
  const { t, timeZone } = useLocale();
  const [clientId, setClientId] = useState(initialClientId);
  const [month, setMonth] = useState(
    () => initialMonth ?? addMonthsToMonth(getLocalMonth(Date.now(), timeZone), -1),
  );
  const statementQuery = useStatement(clientId, month);
  useFocusRestore();

  const skeleton = (
    <Skeleton role="progressbar" aria-label={t('states.loading')} h={TOTALS_HEIGHT} radius={8} />
  );

  return (
    <Modal
      opened
      title={joinDetails(t('statement.title'), clientName)}
      size={520}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
    >
      <Stack gap="lg">
        <Text c="dimmed">{t('statement.explanation')}</Text>
        <Group grow align="flex-start" gap="md">
          {hasClientChoice && (
            <ClientSelect label={t('reservation.fields.clientId')} value={clientId} onChange={setClientId} />
          )}
          <MonthSelect label={t('statement.month')} value={month} onChange={setMonth} />
        </Group>
        {clientId ? (
          <QueryState query={statementQuery} skeleton={skeleton}>
            {(statement) => <StatementTotals statement={statement} onNavigate={onClose} />}
          </QueryState>
        ) : (
          <Text mih={TOTALS_HEIGHT}>{t('statement.chooseClient')}</Text>
        )}
        <DownloadButtons statement={statementQuery.data} />
      </Stack>
    </Modal>
  );
}
