import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Marker } from '@vis.gl/react-maplibre';
import { CarFront, Navigation2, Wrench } from 'lucide-react';
import { memo } from 'react';
import classes from './markers.module.css';
import { getMarkerColor } from './StatusDot';

const DEFAULT_LAYER = { zIndex: 2 };
const SELECTED_LAYER = { zIndex: 4 };

function VehicleIcon({ status, headingDegrees = null }) {
  if (headingDegrees !== null) {
    return (
      <Navigation2
        size={18}
        strokeWidth={0}
        fill="currentColor"
        style={{ rotate: `${headingDegrees}deg` }}
        aria-hidden
      />
    );
  }
  return status === 'maintenance' ? <Wrench size={15} aria-hidden /> : <CarFront size={15} aria-hidden />;
}

/**
 * Every prop is a primitive or a stable function, so that an update renders only the markers that changed.
 * `staleNote`, such as an age, fades the marker and goes under its `tag`. `onSelect` gets `vehicleId`.
 */
export const VehicleMarker = memo(function VehicleMarker(props) {
  const {
    vehicleId,
    lat,
    lng,
    status,
    plate,
    headingDegrees,
    staleNote,
    tag,
    isCrowded,
    isSelected,
    onSelect,
  } = props;
  const { t } = useLocale();
  const Element = onSelect ? 'button' : 'div';
  const roleProps = onSelect
    ? { type: 'button', 'aria-pressed': isSelected, onClick: () => onSelect(vehicleId) }
    : { role: 'img' };

  return (
    <Marker latitude={lat} longitude={lng} style={isSelected ? SELECTED_LAYER : DEFAULT_LAYER}>
      <Element
        {...roleProps}
        aria-label={joinDetails(tag ?? plate, staleNote, t(`status.${status}`))}
        className={classes.marker}
        data-selected={isSelected || undefined}
        data-stale={staleNote ? true : undefined}
        style={{ '--marker-color': getMarkerColor(status) }}
      >
        <span className={classes.disc}>
          <VehicleIcon status={status} headingDegrees={headingDegrees} />
        </span>
        {tag && (
          <span className={classes.tag} data-crowded={isCrowded || undefined}>
            {tag}
            {staleNote && <small> {staleNote}</small>}
          </span>
        )}
      </Element>
    </Marker>
  );
});
