import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';

/** Appends the next page of a usePagedQuery. Nothing after the last page. */
export function ShowMoreButton({ query }) {
  const { t } = useLocale();
  if (!query.hasNextPage) return null;

  return (
    <Button
      size="xs"
      variant="default"
      flex="none"
      loading={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      {t('reportList.showMore')}
    </Button>
  );
}
