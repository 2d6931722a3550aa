import { describeError } from '@redlane/common/format/errors';
import { useTrackedTrip } from '@redlane/common/queries/tracking';
import { CloudOff, Link2Off } from 'lucide-react';
import logoUrl from '../../../assets/logo.svg';
import { t } from './locale';
import classes from './TrackingPage.module.css';
import { LoadingView, TripView } from './TripView';
import { useSystemTheme } from './useSystemTheme';

function MessageView({ icon: Icon, title, message, onRetry }) {
  return (
    <main className={classes.message}>
      <span className={classes.messageIcon}>
        <Icon size={32} aria-hidden />
      </span>
      <h1>{title}</h1>
      <p role="alert">{message}</p>
      {onRetry && (
        <button type="button" className={classes.retryButton} onClick={() => onRetry()}>
          {t('actions.retry')}
        </button>
      )}
    </main>
  );
}

function GoneView() {
  return (
    <MessageView
      icon={Link2Off}
      title={t('trackingPage.goneTitle')}
      message={t('trackingPage.goneMessage')}
    />
  );
}

function TripQueryView({ token, isDark }) {
  const { data: trip, error, refetch } = useTrackedTrip(token);

  if (trip === null) return <GoneView />;
  if (trip) return <TripView trip={trip} error={error} isDark={isDark} />;
  if (!error) return <LoadingView />;
  return (
    <MessageView
      icon={CloudOff}
      title={t('states.loadFailedTitle')}
      message={describeError(t, error)}
      onRetry={refetch}
    />
  );
}

/** The passenger's page. Only its map, which loads on demand, may import @mantine/core or LocaleProvider. */
export function TrackingPage({ token }) {
  const { isDark } = useSystemTheme();

  return (
    <div className={classes.page}>
      <title>{`${t('trackingPage.title')} · ${t('appName')}`}</title>
      <header className={classes.header}>
        <img src={logoUrl} alt="" width={28} height={28} />
        <strong>{t('appName')}</strong>
        <span>{t('trackingPage.title')}</span>
      </header>
      {token ? <TripQueryView token={token} isDark={isDark} /> : <GoneView />}
    </div>
  );
}
