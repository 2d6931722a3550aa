import { Group, Skeleton, Stack } from '@mantine/core';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Notice } from './Notice';
import { QueryErrorState } from './QueryError';

export function SkeletonRows({ rowCount = 6 }) {
  const { t } = useLocale();

  return (
    <Stack role="progressbar" aria-label={t('states.loading')} flex={1} gap="xl" p="lg">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Group key={rowIndex} gap="lg" wrap="nowrap">
          <Skeleton h={32} w={32} flex="none" />
          <Stack flex={1} gap="sm">
            <Skeleton h={12} w="45%" />
            <Skeleton h={10} w="70%" />
          </Stack>
          <Skeleton h={22} w={72} radius="xl" flex="none" />
        </Group>
      ))}
    </Stack>
  );
}

/** Renders `children(data)` as soon as there is data, under the cause and Retry when a refetch has failed. */
export function QueryState({ query, skeleton = <SkeletonRows />, children }) {
  const { t } = useLocale();
  const { data, error } = query;

  if (error && (data === undefined || error.isAccessDenied)) return <QueryErrorState query={query} />;
  if (data === undefined) return skeleton;

  return (
    <>
      {error && (
        <Notice
          tone="danger"
          m="sm"
          message={describeError(t, error)}
          actionLabel={t('actions.retry')}
          onAction={query.refetch}
        />
      )}
      {children(data)}
    </>
  );
}
