import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { translateCount } from './importTexts';

/** The upload has a measurable progress. The server's work has none, so the full bar then moves. */
function TaskProgress({ flow: { progress, inspection } }) {
  const locale = useLocale();
  const isUploaded = progress.uploadedFraction >= 1;
  const label = isUploaded
    ? translateCount(locale, `import.progress.${progress.task}`, inspection?.rowCount ?? 0)
    : locale.t('import.progress.uploading');

  return (
    <Stack gap="xs" maw={320}>
      <Text size="xs" c="var(--color-text-secondary)">
        {label}
      </Text>
      <Progress
        aria-label={label}
        size="sm"
        color="green"
        value={progress.uploadedFraction * 100}
        animated={isUploaded}
      />
    </Stack>
  );
}

function ImportButton({ flow: { resource, result, settings, progress, importRows } }) {
  const locale = useLocale();
  const rowCount = result.createdCount + result.updatedCount;
  const sendsInvitesOnly = rowCount === 0 && settings.sendInvites && result.uninvitedCount > 0;

  function handleClick({ detail: clickCount }) {
    // This button takes the position of "Review rows", where a double click would import unseen rows.
    if (clickCount < 2) importRows();
  }

  return (
    <Button disabled={rowCount === 0 && !sendsInvitesOnly} loading={Boolean(progress)} onClick={handleClick}>
      {sendsInvitesOnly
        ? translateCount(locale, 'import.sendInvitesOnly', result.uninvitedCount)
        : translateCount(locale, `import.${resource}.submit`, rowCount)}
    </Button>
  );
}

function ReviewButton({ flow: { inspection, settings, progress, reviewRows } }) {
  const { t } = useLocale();
  const canReview = inspection.rowCount > 0 && settings.columns[inspection.fields[0].name] !== '';

  return (
    <Button disabled={!canReview} loading={Boolean(progress)} onClick={() => reviewRows()}>
      {t('import.review')}
    </Button>
  );
}

export function ImportFooter({ flow, onClose }) {
  const { t } = useLocale();
  const { step, progress } = flow;

  return (
    <Group gap="sm" wrap="nowrap">
      <div role="status" style={{ flex: 1 }}>
        {progress && <TaskProgress flow={flow} />}
      </div>
      {step === 'file' && (
        <Button variant="default" onClick={onClose}>
          {t('actions.cancel')}
        </Button>
      )}
      {(step === 'columns' || step === 'review') && (
        <Button variant="default" disabled={Boolean(progress)} onClick={flow.goBack}>
          {t('actions.back')}
        </Button>
      )}
      {step === 'columns' && <ReviewButton flow={flow} />}
      {step === 'review' && <ImportButton flow={flow} />}
      {step === 'done' && <Button onClick={onClose}>{t('actions.done')}</Button>}
    </Group>
  );
}
