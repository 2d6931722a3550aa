import { describeError } from '@redlane/common/format/errors';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CloudOff, MapPinOff } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { describeTrip } from './describeTrip';
import classes from './TrackingPage.module.css';
import { TripSheet } from './TripSheet';

const TripMap = lazy(async () => ({ default: (await import('./TripMap')).TripMap }));

const SKELETON_HEIGHTS = [64, 24, 64, 96];

function MapUnavailable() {
  const { t } = useLocale();

  return (
    <div className={classes.mapUnavailable}>
      <MapPinOff size={24} aria-hidden />
      <strong>{t('map.unavailable')}</strong>
      {t('trackingPage.mapUnavailable')}
    </div>
  );
}

export function LoadingView() {
  const { t } = useLocale();

  return (
    <main className={classes.trip}>
      <div className={classes.map} />
      <div aria-busy className={classes.sheet}>
        <h1>{t('states.loading')}</h1>
        {SKELETON_HEIGHTS.map((height) => (
          <div key={height} className={classes.skeleton} style={{ height }} />
        ))}
      </div>
    </main>
  );
}

/** `error` is that of the last poll, after which `trip` is the last known state. */
export function TripView({ trip, error, isDark }) {
  const locale = useLocale();
  const { t } = locale;
  const description = describeTrip(locale, trip, useNow(1000));
  const isStale = description.position?.state === 'stale';

  return (
    <>
      {error && (
        <div role="alert" className={classes.banner}>
          <CloudOff size={18} aria-hidden />
          <span>
            <strong>{t('trackingPage.disconnectedTitle')}</strong> {describeError(t, error)}
          </span>
        </div>
      )}
      <main className={classes.trip}>
        <div tabIndex={0} className={classes.sheet}>
          <TripSheet trip={trip} description={description} />
        </div>
        <div className={classes.map}>
          <ErrorBoundary fallback={<MapUnavailable />}>
            <Suspense fallback={<div aria-busy />}>
              <TripMap trip={trip} isStale={isStale} isDark={isDark} />
            </Suspense>
          </ErrorBoundary>
        </div>
      </main>
    </>
  );
}
