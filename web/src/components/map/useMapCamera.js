import { getBoundsAround, getBoundsOf, getCorners, isWithinBounds } from '@redlane/common/map/bounds';
import { useEffect, useEffectEvent, useRef } from 'react';

const ANIMATION_DURATION_MS = 500;
// The zoom buttons are on the right, and the map's credit and the markers' tags at the bottom.
const DEFAULT_PADDING = { top: 4, right: 56, bottom: 16, left: 8 };

export function convertToBoundsArray({ west, south, east, north }) {
  return [west, south, east, north];
}

export function getVisibleBounds(map) {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return { west, south, east, north };
}

function containsBounds(outerBounds, innerBounds) {
  return getCorners(innerBounds).every((corner) => isWithinBounds(corner, outerBounds));
}

function fillsViewAtZoom(map, bounds, zoom) {
  const [southWest, northEast] = getCorners(bounds).map((corner) => map.project(corner));
  const { clientWidth, clientHeight } = map.getContainer();
  const scale = 2 ** (zoom - map.getZoom());
  return (
    (northEast.x - southWest.x) * scale >= clientWidth && (southWest.y - northEast.y) * scale >= clientHeight
  );
}

function limitView(map, bounds) {
  map.getMap().setMaxBounds(bounds ? convertToBoundsArray(bounds) : null);
}

/** The view stays inside the basemap's `coverage`, unless that would hide some of the points. */
function framePoints(map, { points, padding, coverage }, duration) {
  const bounds = getBoundsAround(points);
  const camera =
    bounds &&
    map.cameraForBounds(convertToBoundsArray(bounds), { padding: { ...DEFAULT_PADDING, ...padding } });
  if (!camera) return;

  const isCovered =
    coverage && containsBounds(coverage, bounds) && fillsViewAtZoom(map, coverage, camera.zoom);
  limitView(map, isCovered ? coverage : null);
  map.easeTo({ ...camera, duration });
}

/** Frames `view.points`, and again when one of them leaves the view, until the user moves the map. */
export function useMapCamera(map, view) {
  const isFollowingRef = useRef(true);
  const hasFramedRef = useRef(false);
  const hasPoints = view.points.length > 0;

  function resumeFollowing() {
    isFollowingRef.current = true;
    if (!hasPoints && !hasFramedRef.current) limitView(map, view.coverage);
    framePoints(map, view, hasFramedRef.current ? ANIMATION_DURATION_MS : 0);
    hasFramedRef.current = true;
  }

  function stopFollowing() {
    isFollowingRef.current = false;
  }

  const recenterView = useEffectEvent(resumeFollowing);
  const keepPointsVisible = useEffectEvent(() => {
    if (!hasPoints || !isFollowingRef.current || map.isMoving()) return;
    if (!containsBounds(getVisibleBounds(map), getBoundsOf(view.points))) resumeFollowing();
  });

  useEffect(() => {
    if (map) recenterView();
  }, [map, hasPoints, view.recenterKey]);

  useEffect(() => {
    if (map) keepPointsVisible();
  }, [map, view.points]);

  useEffect(() => {
    const subscription = map?.on('resize', () => keepPointsVisible());
    return () => subscription?.unsubscribe();
  }, [map]);

  return { resumeFollowing, stopFollowing };
}
