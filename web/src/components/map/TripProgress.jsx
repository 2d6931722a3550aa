import { Group, Progress, Stack, Text } from '@mantine/core';
import { joinDetails } from '@redlane/common/format/names';
import { describeTripProgress } from '@redlane/common/format/tripProgress';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';

/** The estimated arrival of a reservation's `progress`, above its bar. */
export function TripProgress({ progress }) {
  const locale = useLocale();
  const { arrival, duration, distance } = describeTripProgress(locale, progress, useNow());

  return (
    <Stack gap="sm">
      <Group justify="space-between" align="baseline" gap="0 8px">
        <Text size="md" fw={600}>
          {arrival}
        </Text>
        <Text size="xs" c="dimmed">
          {joinDetails(duration, distance)}
        </Text>
      </Group>
      <Progress
        aria-label={locale.t('tripProgress.label')}
        value={Math.round(progress.fractionDone * 100)}
        size={4}
        color="var(--color-track)"
        bg="var(--color-fill-pressed)"
      />
    </Stack>
  );
}
