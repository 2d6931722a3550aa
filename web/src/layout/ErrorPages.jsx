import { Button } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CloudOff, MapPinOff, Wrench } from 'lucide-react';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';

/** Leads to the user's first section. */
export function BackButton() {
  const { t } = useLocale();

  return (
    <Button component={Link} to="/" variant="default">
      {t('actions.goBack')}
    </Button>
  );
}

export function NotFoundPage() {
  const { t } = useLocale();

  return (
    <EmptyState icon={MapPinOff} title={t('console.notFoundTitle')} message={t('console.notFoundMessage')}>
      <BackButton />{' '}
    </EmptyState>
  );
}

/** Also shown when a page's code is gone after an upgrade of the server, which a reload cures. */
export function CrashPage() {
  const { t } = useLocale();
  const { online: isOnline } = useNetwork();

  // The page's code could not be fetched, and a reload would replace the console with the browser's error page.
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('states.offlineTitle')}
        message={t('console.offlinePageMessage')}
      />
    );
  }

  return (
    <EmptyState icon={Wrench} title={t('states.crashTitle')} message={t('console.crashMessage')}>
      <Button variant="default" onClick={() => window.location.reload()}>
        {t('console.reload')}
      </Button>
    </EmptyState>
  );
}
