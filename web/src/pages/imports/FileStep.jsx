import { Button, FileButton, Group, Text } from '@mantine/core';
import { useApiClient } from '@redlane/common/api/ApiClientContext';
import { downloadImportTemplate } from '@redlane/common/api/imports';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Download, FileSpreadsheet, FileUp } from 'lucide-react';
import { useRef, useState } from 'react';
import { IconTile } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { useFileDownload } from '../../hooks/useFileDownload';
import classes from './imports.module.css';
import { getLimitTexts } from './importTexts';

const TEMPLATE_FORMATS = ['xlsx', 'csv'];

function DropZone({ isBusy, onSelect }) {
  const locale = useLocale();
  const { t } = locale;
  const resetInputRef = useRef(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function selectFile(file) {
    if (file) onSelect(file);
    // Otherwise the browser would ignore the same file, chosen again after a correction.
    resetInputRef.current();
  }

  function handleDragOver(event) {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDraggedOver(false);
    selectFile(event.dataTransfer.files[0]);
  }

  return (
    <div
      className={classes.dropZone}
      data-dragged-over={isDraggedOver || undefined}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDraggedOver(false)}
      onDrop={handleDrop}
    >
      <EmptyState
        icon={FileUp}
        title={t('import.dropTitle')}
        message={t('import.dropMessage', getLimitTexts(locale))}
      >
        <FileButton accept=".csv,.tsv,.txt,.xlsx" resetRef={resetInputRef} onChange={selectFile}>
          {(buttonProps) => (
            <Button loading={isBusy} {...buttonProps}>
              {t('import.chooseFile')}
            </Button>
          )}
        </FileButton>
      </EmptyState>
    </div>
  );
}

function TemplateOffer({ resource }) {
  const { t, language } = useLocale();
  const client = useApiClient();
  const { startDownload, isDownloading } = useFileDownload();

  function downloadTemplate(format) {
    startDownload((transfer) => downloadImportTemplate(client, resource, { format, language }, transfer));
  }

  return (
    <Group gap="md">
      <IconTile icon={FileSpreadsheet} />
      <div className={classes.templateText}>
        <Text fw={600}>{t('import.templateTitle')}</Text>
        <Text c="var(--color-text-secondary)">{t(`import.${resource}.templateMessage`)}</Text>
      </div>
      <Group gap="sm">
        {TEMPLATE_FORMATS.map((format) => (
          <Button
            key={format}
            variant="default"
            leftSection={<Download size={16} />}
            disabled={isDownloading}
            onClick={() => downloadTemplate(format)}
          >
            {t(`import.templates.${format}`)}
          </Button>
        ))}
      </Group>
    </Group>
  );
}

export function FileStep({ flow }) {
  return (
    <>
      <DropZone isBusy={Boolean(flow.progress)} onSelect={flow.selectFile} />
      <TemplateOffer resource={flow.resource} />
    </>
  );
}
