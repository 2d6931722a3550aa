import { Anchor, Group } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { saveFile } from '../runtime/files';
import { useToast } from './useToast';

const BYTES_PER_MEGABYTE = 1_000_000;

function buildProgressToast({ t, formatNumber }, byteCount, onCancel) {
  const megabytes = formatNumber(byteCount / BYTES_PER_MEGABYTE);
  return {
    title: t('download.inProgress'),
    message: (
      <Group component="span" justify="space-between">
        {/* A screen reader announces the toast once, and not each new size. */}
        <span aria-live="off">
          {byteCount === 0 ? t('download.preparing') : t('download.received', { megabytes })}
        </span>
        <Anchor component="button" type="button" fz="inherit" onClick={onCancel}>
          {t('actions.cancel')}
        </Anchor>
      </Group>
    ),
    loading: true,
    autoClose: false,
    withBorder: true,
    withCloseButton: false,
  };
}

/**
 * `startDownload(requestFile)` saves the file that `requestFile(transfer)` resolves to, as downloadBlob does.
 * A toast shows the progress, so the download continues while the user works on another page.
 */
export function useFileDownload() {
  const locale = useLocale();
  const { t } = locale;
  const { showSuccess, showWarning } = useToast();
  const [isDownloading, setIsDownloading] = useState(false);

  async function startDownload(requestFile) {
    const id = randomId();
    const controller = new AbortController();
    const buildToast = (byteCount) => ({
      id,
      ...buildProgressToast(locale, byteCount, () => controller.abort()),
    });
    const onProgress = (byteCount) => notifications.update(buildToast(byteCount));

    setIsDownloading(true);
    notifications.show(buildToast(0));
    try {
      const file = await requestFile({ signal: controller.signal, onProgress });
      saveFile(file);
      showSuccess(t('download.done'), file.fileName);
    } catch (error) {
      if (!controller.signal.aborted) showWarning(t('download.failed'), describeError(t, error));
    } finally {
      notifications.hide(id);
      setIsDownloading(false);
    }
  }

  return { startDownload, isDownloading };
}
