import { formatVehicleName, getInitials } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { STATUS_TONES } from '@redlane/common/theme';
import badgeClasses from '../components/Badge.module.css';
import stopClasses from '../components/RouteStops.module.css';
import classes from './TripSheet.module.css';

function StatusSummary({ status, description: { headline, figure, detail, message, position } }) {
  const { t } = useLocale();
  const tone = STATUS_TONES[status];

  return (
    <div className={classes.summary}>
      <div className={classes.statusRow}>
        <span
          className={badgeClasses.badge}
          style={{ background: `var(--tone-${tone}-fill)`, color: `var(--tone-${tone}-text)` }}
        >
          {t(`status.${status}`)}
        </span>
        {position && (
          <span className={classes.position} data-state={position.state}>
            {position.text}
          </span>
        )}
      </div>
      <h1 aria-live="polite">{headline}</h1>
      {figure && <p className={classes.figure}>{figure}</p>}
      {detail && <p className={classes.detail}>{detail}</p>}
      <p className={classes.note}>{message}</p>
    </div>
  );
}

function Steps({ steps }) {
  const { t } = useLocale();

  return (
    <ol aria-label={t('tripProgress.label')} className={classes.steps}>
      {steps.map(({ name, isCurrent, fractionDone }) => (
        <li key={name} aria-current={isCurrent ? 'step' : undefined}>
          <div className={classes.bar}>
            <div style={{ width: `${100 * fractionDone}%` }} />
          </div>
          {t(`trackingPage.steps.${name}`)}
        </li>
      ))}
    </ol>
  );
}

function DriverRow({ driverFirstName, vehicle }) {
  return (
    <div className={classes.driver}>
      <span className={classes.avatar} aria-hidden>
        {getInitials(driverFirstName)}
      </span>
      <div className={classes.driverTexts}>
        <strong>{driverFirstName}</strong>
        <p className={classes.note}>{formatVehicleName(vehicle)}</p>
      </div>
      <span className={classes.plate}>{vehicle.plate}</span>
    </div>
  );
}

function Stop({ kind, address, note }) {
  return (
    <div className={stopClasses.step} style={{ '--dot-color': `var(--color-${kind})` }}>
      <strong>{address}</strong>
      <p className={classes.note}>{note}</p>
    </div>
  );
}

function Stops({ trip }) {
  const { t, formatTime, formatDateTime } = useLocale();
  const { pickupAddress, destAddress, startAt, pickupReachedAt, completedAt } = trip;
  const pickupNote = pickupReachedAt
    ? t('trackingPage.pickupReached', { time: formatTime(pickupReachedAt) })
    : t('trackingPage.pickupPlanned', { time: formatDateTime(startAt) });
  const destinationNote = completedAt
    ? t('trackingPage.tripEnded', { time: formatTime(completedAt) })
    : t('route.destination');

  return (
    <div className={classes.section}>
      <Stop kind="pickup" address={pickupAddress} note={pickupNote} />
      <Stop kind="destination" address={destAddress} note={destinationNote} />
    </div>
  );
}

/** `description` comes from describeTrip. */
export function TripSheet({ trip, description }) {
  const { t, formatInstant } = useLocale();
  const offset = formatInstant(trip.startAt, 'O');

  return (
    <>
      <StatusSummary status={trip.status} description={description} />
      {description.steps.length > 0 && <Steps steps={description.steps} />}
      {trip.vehicle && <DriverRow driverFirstName={trip.driverFirstName} vehicle={trip.vehicle} />}
      <Stops trip={trip} />
      <p className={classes.footnote}>
        {t('trackingPage.timeZone', { offset })} {t('trackingPage.expiry')}
      </p>
    </>
  );
}
