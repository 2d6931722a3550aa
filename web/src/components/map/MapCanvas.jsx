import 'maplibre-gl/dist/maplibre-gl.css';
import labelFontUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2?url';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { buildBasemapStyle } from '@redlane/common/map/basemapStyle';
import { getBoundsAround } from '@redlane/common/map/bounds';
import { Map } from '@vis.gl/react-maplibre';
import * as maplibre from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { Protocol } from 'pmtiles';
import { useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { MapControls } from './MapControls';
import classes from './MapFrame.module.css';
import { convertToBoundsArray, useMapCamera } from './useMapCamera';
import { useMapTheme } from './useMapTheme';

const WORLD_BOUNDS = { west: -170, south: -55, east: 170, north: 70 };
const MAX_ZOOM = 18;
const CANVAS_STYLE = { position: 'absolute', inset: 0, isolation: 'isolate', font: 'inherit' };

maplibre.setWorkerUrl(workerUrl);
maplibre.addProtocol('pmtiles', new Protocol().tile);

function buildStyle(theme, hasBasemap) {
  const style = buildBasemapStyle({
    theme,
    tilesUrl: `${window.location.origin}/api/basemap.pmtiles`,
    fontUrl: new URL(labelFontUrl, window.location.origin).href,
  });
  return hasBasemap
    ? style
    : { version: 8, sources: {}, layers: style.layers.filter(({ source }) => !source) };
}

/**
 * @param {{ lat, lng }[]} props.points What the view frames, until the user moves it.
 * @param {unknown} [props.recenterKey] Each change frames `points` again.
 * @param {object} [props.padding] The pixels that an overlay covers, by side.
 * @param {boolean} [props.hasScrollZoom] Off by default, so that the wheel scrolls the page around the map.
 * @param {(point: { lat, lng }) => void} [props.onClick] A click on the ground, never on a marker.
 * @param {() => void} [props.onFit] Replaces the action of the button that frames `points`.
 */
export function MapCanvas({ coverage, label, hasScrollZoom = false, onClick, onFit, children, ...view }) {
  const { t } = useLocale();
  const theme = useMapTheme();
  const { showBoundary } = useErrorBoundary();
  const [map, setMap] = useState(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialBounds] = useState(() => getBoundsAround(view.points) ?? coverage ?? WORLD_BOUNDS);
  const mapStyle = useMemo(() => buildStyle(theme, Boolean(coverage)), [theme, coverage]);
  const { resumeFollowing, stopFollowing } = useMapCamera(map, { ...view, coverage });

  function handleClick({ lngLat, originalEvent }) {
    if (originalEvent.target === map.getCanvas()) onClick?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
  }

  // Without a target, the map could not be created. A failed tile leaves the ground plain and the markers working.
  function handleError({ target, error }) {
    if (target) console.warn(error);
    else showBoundary(error);
  }

  return (
    <>
      <div aria-busy={!isLoaded}>
        {' '}
        <Map
          ref={setMap}
          mapLib={maplibre}
          mapStyle={mapStyle}
          style={CANVAS_STYLE}
          initialViewState={{ bounds: convertToBoundsArray(initialBounds) }}
          locale={{ 'Map.Title': label ?? t('consoleMap.label') }}
          maxZoom={MAX_ZOOM}
          maxPitch={0}
          // A fade would draw the whole map for 300 ms after each ping that extends a track.
          fadeDuration={0}
          scrollZoom={hasScrollZoom}
          dragRotate={false}
          renderWorldCopies={false}
          attributionControl={false}
          onMoveStart={({ originalEvent }) => originalEvent && stopFollowing()}
          onClick={handleClick}
          onIdle={() => setIsLoaded(true)}
          onError={handleError}
        >
          {children}
        </Map>
      </div>
      {map && <MapControls map={map} onZoom={stopFollowing} onFit={onFit ?? resumeFollowing} />}
      {coverage && (
        <a
          href="https://www.openstreetmap.org/copyright"
          target="_blank"
          rel="noreferrer"
          className={classes.attribution}
        >
          {t('consoleMap.attribution')}
        </a>
      )}
    </>
  );
}
