import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Button } from '../../components/Button';

/** Fetches the next page of a usePagedQuery that is shown outside a PagedList. */
export function ShowMoreButton({ query }) {
  const { t } = useLocale();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t('reportList.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
