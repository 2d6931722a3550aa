import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Upload } from 'lucide-react';
import { useState } from 'react';
import { ImportDialog } from './ImportDialog';

/**
 * `importButton` opens the import of 'vehicles' or 'users'.
 * Render `importDialog` outside a list's empty state, which the import itself removes.
 */
export function useImportDialog(resource) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const openImportDialog = () => setIsOpen(true);

  return {
    openImportDialog,
    importButton: (
      <Button variant="default" px="md" leftSection={<Upload size={16} />} onClick={openImportDialog}>
        {t('import.action')}
      </Button>
    ),
    importDialog: isOpen && <ImportDialog resource={resource} onClose={() => setIsOpen(false)} />,
  };
}
