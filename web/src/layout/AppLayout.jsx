import { useNetwork } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CloudOff } from 'lucide-react';
import { Outlet } from 'react-router';
import { useLiveUpdates } from '../live/useLiveUpdates';
import classes from './AppLayout.module.css';
import { Header } from './Header';
import { Sidebar } from './Sidebar';

export function AppLayout() {
  const { t } = useLocale();
  const { online: isOnline } = useNetwork();
  useLiveUpdates();

  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        {t('console.skipToContent')}
      </a>
      <Sidebar />
      <div className={classes.column}>
        <Header />
        {!isOnline && (
          <div role="alert" className={classes.offlineBanner}>
            <CloudOff size={18} color="var(--color-offline-icon)" />
            <strong>{t('states.offlineTitle')}</strong>
            {t('states.offlineMessage')}
          </div>
        )}
        <main id="content" tabIndex={-1} className={classes.content}>
          <Outlet />
        </main>
      </div>
    </div>
  );
}
