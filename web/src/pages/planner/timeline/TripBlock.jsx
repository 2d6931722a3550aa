import {
  formatReservationNumber,
  formatRoute,
  getFirstName,
  joinDetails,
} from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Check, TriangleAlert } from 'lucide-react';
import { memo } from 'react';
import { useTripHandle } from '../moves/useTripHandle';
import classes from './blocks.module.css';
import { getOffset, getSpanStyle, MS_PER_MINUTE } from './timeScale';

const MIN_WIDTHS = { clientName: 120, prefixedNumber: 46, number: 32 };
const PLAN_VARIANTS = ['proposed', 'moved', 'released'];

function describeLeg({ t, formatDuration, formatKilometers }, { isReachable, travelMinutes, emptyKm }) {
  return t(isReachable ? 'planner.leg' : 'planner.unreachableLeg', {
    duration: formatDuration(travelMinutes),
    distance: formatKilometers(emptyKm),
  });
}

function describeCaption({ t }, { trip, variant, partnerName }, view, width) {
  if (PLAN_VARIANTS.includes(variant)) return t(`planner.${variant}`);
  return joinDetails(
    view === 'vehicles' && partnerName ? getFirstName(partnerName) : partnerName,
    width >= MIN_WIDTHS.clientName && trip.clientName,
  );
}

/** It starts with the visible text, so that voice control finds the button. */
function describeBlock(locale, { trip, variant, leg, partnerName }, caption) {
  return joinDetails(
    formatReservationNumber(trip),
    caption,
    !PLAN_VARIANTS.includes(variant) && locale.t(`status.${variant}`),
    locale.formatTimeRange(trip.startAt, trip.endAt),
    !caption.includes(partnerName) && partnerName,
    !caption.includes(trip.clientName) && trip.clientName,
    formatRoute(trip),
    leg && describeLeg(locale, leg),
  );
}

/** A number that is cut off would read as another one. */
function formatFittingNumber(trip, width) {
  if (width >= MIN_WIDTHS.prefixedNumber) return formatReservationNumber(trip);
  return width >= MIN_WIDTHS.number ? trip.number : '…';
}

/** The drive to the pickup, drawn as a line that ends where the trip starts. */
function TravelLine({ day, block: { leg, startMs } }) {
  const left = getOffset(day, startMs - leg.travelMinutes * MS_PER_MINUTE);
  const style = { left, width: getOffset(day, startMs) - left };
  return <span className={classes.leg} data-unreachable={!leg.isReachable || undefined} style={style} />;
}

export const TripBlock = memo(function TripBlock({ day, block, view }) {
  const locale = useLocale();
  const { trip, variant, leg, half, startMs, endMs } = block;
  const handleProps = useTripHandle(trip, `${variant} ${trip.id}`);
  const style = getSpanStyle(day, startMs, endMs);
  const isUnreachable = leg?.isReachable === false;
  const caption = describeCaption(locale, block, view, style.width);
  const description = describeBlock(locale, block, caption);

  return (
    <>
      {leg && <TravelLine day={day} block={block} />}
      <button
        {...handleProps}
        aria-label={description}
        title={description}
        className={classes.trip}
        data-variant={variant}
        data-half={half}
        data-unreachable={isUnreachable || undefined}
        data-starts-earlier={startMs < day.startMs || undefined}
        data-ends-later={endMs > day.endMs || undefined}
        style={style}
      >
        <strong>{formatFittingNumber(trip, style.width)}</strong>
        <span>
          {isUnreachable && <TriangleAlert size={12} strokeWidth={2.5} aria-hidden />}
          {variant === 'completed' && <Check size={11} strokeWidth={3} aria-hidden />}
          {caption}
        </span>
      </button>
    </>
  );
});
