import { Button } from '@mantine/core';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CloudOff, Lock, TriangleAlert } from 'lucide-react';
import { EmptyState } from './EmptyState';

/** Takes the place of content that could not be loaded. */
export function QueryErrorState({ query: { error, refetch, isFetching } }) {
  const { t } = useLocale();
  const message = error.isNotFound ? t('states.goneMessage') : describeError(t, error);

  if (error.isAccessDenied) {
    return (
      <EmptyState
        icon={Lock}
        title={t(error.isNotFound ? 'states.goneTitle' : 'states.accessLostTitle')}
        message={message}
      />
    );
  }

  return (
    <EmptyState
      icon={error.isUnreachable ? CloudOff : TriangleAlert}
      title={t('states.loadFailedTitle')}
      message={message}
    >
      <Button variant="default" loading={isFetching} onClick={() => refetch()}>
        {t('actions.retry')}
      </Button>
    </EmptyState>
  );
}
