import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useSync } from '../../hooks/useAccount';

/** Shown while part of the trip queue could not be written to the phone. */
export function StorageNotice() {
  const { t } = useLocale();
  const hasStorageError = useStore(useSync().trips.store, (state) => state.hasStorageError);
  if (!hasStorageError) return null;
  return (
    <Notice tone="danger" title={t('tripNotice.storageTitle')} message={t('tripNotice.storageMessage')} />
  );
}
