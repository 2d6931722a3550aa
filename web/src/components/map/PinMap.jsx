import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useMap } from '@vis.gl/react-maplibre';
import { useState } from 'react';
import { MapCard, MapFrame } from './MapFrame';
import classes from './MapFrame.module.css';
import { StopMarker } from './TripLayer';

const roundCoordinate = (degrees) => Number(degrees.toFixed(6));

/** With the arrow keys, which move the map, this places the pin without a mouse. */
function PinCenterButton({ onPick }) {
  const { t } = useLocale();
  const { current: map } = useMap();

  return (
    <Button
      variant="default"
      size="xs"
      pos="absolute"
      right={10}
      bottom={10}
      onClick={() => onPick(map.getCenter())}
    >
      {t('consoleMap.pinCenter')}
    </Button>
  );
}

/**
 * Places `value`, a `{ lat, lng }` or null, by a click or a drag. `onChange` gets the new `{ lat, lng }`.
 *
 * @param {'pickup' | 'destination'} [props.kind] The pin's colour.
 */
export function PinMap({ value, kind = 'destination', height = 240, onChange }) {
  const { t } = useLocale();
  const [pickedKey, setPickedKey] = useState(null);
  const valueKey = value && [value.lat, value.lng].join();
  // The view follows a value from a search, and stays still under a pin that the user places.
  const points = value && valueKey !== pickedKey ? [value] : [];

  function pickPoint({ lat, lng }) {
    const point = { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
    setPickedKey([point.lat, point.lng].join());
    onChange(point);
  }

  return (
    <MapCard>
      <MapFrame
        height={height}
        points={points}
        recenterKey={valueKey}
        hasScrollZoom
        overlay={<div className={classes.pill}>{t('consoleMap.pinHint')}</div>}
        fallbackMessage={t('consoleMap.pinUnavailable')}
        onClick={pickPoint}
        onFit={pickedKey ? () => setPickedKey(null) : undefined}
      >
        {value && (
          <StopMarker
            kind={kind}
            point={value}
            label={t('consoleMap.pin')}
            draggable
            onDragEnd={({ lngLat }) => pickPoint(lngLat)}
          />
        )}
        <PinCenterButton onPick={pickPoint} />
      </MapFrame>
    </MapCard>
  );
}
