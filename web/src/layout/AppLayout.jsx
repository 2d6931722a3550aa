import { useNetwork } from '@mantine/hooks';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CloudOff, RefreshCw } from 'lucide-react';
import { useState } from 'react';
import { Outlet } from 'react-router';
import { useLiveUpdates } from '../live/useLiveUpdates';
import classes from './AppLayout.module.css';
import { Header } from './Header';
import { Sidebar } from './Sidebar';

function OfflineBanner() {
  const { t, formatAge } = useLocale();
  const now = useNow();
  // Live updates kept the pages current until the connection was lost.
  const [disconnectedAt] = useState(now);

  return (
    <div className={classes.offlineBanner}>
      <CloudOff size={18} color="var(--color-offline-icon)" />
      <strong role="alert">{t('states.offlineTitle')}</strong>
      {t('states.offlineDataAge', { age: formatAge(disconnectedAt, now) })} {t('states.offlineMessage')}
    </div>
  );
}

export function AppLayout() {
  const { t } = useLocale();
  const { online: isOnline } = useNetwork();
  const { isReconnecting } = useLiveUpdates();

  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        {t('console.skipToContent')}
      </a>
      <Sidebar />
      <div className={classes.column}>
        <Header />
        {!isOnline && <OfflineBanner />}
        {isOnline && isReconnecting && (
          <div role="status" className={classes.offlineBanner}>
            <RefreshCw size={18} color="var(--color-offline-icon)" />
            <strong>{t('liveUpdates.reconnecting')}</strong>
            {t('liveUpdates.paused')}
          </div>
        )}
        <main id="content" tabIndex={-1} className={classes.content}>
          <Outlet />
        </main>
      </div>
    </div>
  );
}
