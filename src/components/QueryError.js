import { useNavigation } from '@react-navigation/native';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

/** Fills the screen when a query failed and there is nothing to show. */
export function QueryErrorState({ query }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { error } = query;

  if (error?.isAccessDenied) {
    const title = t(error.status === 404 ? 'states.goneTitle' : 'states.accessLostTitle');
    return (
      <EmptyState scene="document" icon={Lock} title={title} message={describeError(t, error)}>
        <Button variant="secondary" label={t('actions.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      scene="route"
      icon={error.isUnreachable ? CloudOff : TriangleAlert}
      title={t('states.loadFailedTitle')}
      message={describeError(t, error)}
    >
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('actions.retry')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

/** The cause and Retry, above cached content. Without a network, the offline banner already says it all. */
export function QueryErrorNotice({ query }) {
  const { t } = useLocale();
  if (!query.error || query.error.code === 'network_error') return null;

  const retryQuery = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Notice
      tone="danger"
      message={describeError(t, query.error)}
      actionLabel={t('actions.retry')}
      onAction={retryQuery}
    />
  );
}
