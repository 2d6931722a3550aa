import { describeError } from '@redlane/common/format/errors';
import { LocaleProvider, useLocale } from '@redlane/common/locales/LocaleProvider';
import { useTrackedTrip } from '@redlane/common/queries/tracking';
import { CloudOff, Link2Off } from 'lucide-react';
import inverseLogoUrl from '../../../assets/logo-inverse.svg';
import logoUrl from '../../../assets/logo.svg';
import classes from './TrackingPage.module.css';
import { LoadingView, TripView } from './TripView';
import { useSystemTheme } from './useSystemTheme';

function MessageView({ icon: Icon, title, message, onRetry }) {
  const { t } = useLocale();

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
  const { t } = useLocale();

  return (
    <MessageView
      icon={Link2Off}
      title={t('trackingPage.goneTitle')}
      message={t('trackingPage.goneMessage')}
    />
  );
}

function TripQueryView({ token, isDark }) {
  const { t, language } = useLocale();
  const { data: trip, error, refetch } = useTrackedTrip(token);

  if (trip === null) return <GoneView />;
  if (trip) {
    return (
      <LocaleProvider t={t} language={language} timeZone={trip.timeZone}>
        <TripView trip={trip} error={error} isDark={isDark} />
      </LocaleProvider>
    );
  }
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

/** The passenger's page. Only its map, which loads on demand, may import @mantine/core. */
export function TrackingPage({ token }) {
  const { t } = useLocale();
  const { isDark } = useSystemTheme();

  return (
    <div className={classes.page}>
      <title>{`${t('trackingPage.title')} · ${t('appName')}`}</title>
      <header className={classes.header}>
        <img src={isDark ? logoUrl : inverseLogoUrl} alt="" width={28} height={28} />
        <strong>{t('appName')}</strong>
        <span>{t('trackingPage.title')}</span>
      </header>
      {token ? <TripQueryView token={token} isDark={isDark} /> : <GoneView />}
    </div>
  );
}
