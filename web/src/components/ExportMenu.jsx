import { Button, Loader, Menu, Text } from '@mantine/core';
import { useApiClient } from '@redlane/common/api/ApiClientContext';
import { downloadExport } from '@redlane/common/api/exports';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { omitEmptyFilters } from '@redlane/common/queries/usePagedQuery';
import { Download, FileSpreadsheet, FileText } from 'lucide-react';
import { useFileDownload } from '../hooks/useFileDownload';

const FORMAT_ICONS = { xlsx: FileSpreadsheet, csv: FileText };

export function ExportMenuItem({ icon: Icon, label, description, ...itemProps }) {
  return (
    <Menu.Item leftSection={<Icon size={16} />} {...itemProps}>
      <Text fw={600}>{label}</Text>
      <Text size="xs" c="var(--color-text-secondary)">
        {description}
      </Text>
    </Menu.Item>
  );
}

/**
 * Downloads a list as a spreadsheet. `resource` is 'reservations', 'vehicles' or 'reports', and `filters` is what the
 * list's query hook gets. `children` are further menu items.
 */
export function ExportMenu({ resource, filters, children }) {
  const { t, language, formatNumber } = useLocale();
  const client = useApiClient();
  const { startDownload, isDownloading } = useFileDownload();

  function exportList(format) {
    const query = { ...omitEmptyFilters(filters), format, language };
    startDownload((transfer) => downloadExport(client, resource, query, transfer));
  }

  return (
    <Menu position="bottom-end" shadow="md" width={272} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant="default"
          px="md"
          leftSection={isDownloading ? <Loader size={16} /> : <Download size={16} />}
        >
          {t('export.action')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('export.scope')}</Menu.Label>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <ExportMenuItem
            key={format}
            icon={icon}
            label={t(`export.formats.${format}`)}
            description={t(`export.hints.${format}`, { rowCount: formatNumber(LIMITS.maxXlsxExportRows) })}
            disabled={isDownloading}
            onClick={() => exportList(format)}
          />
        ))}
        {children}
      </Menu.Dropdown>
    </Menu>
  );
}
