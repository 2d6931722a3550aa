import { getBoundsAround } from '@redlane/common/map/bounds';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

/** Keeps `points` in view until the user moves the map, and again from each change of `recenterKey`. */
export function useMapCamera({ points, padding, recenterKey }) {
  const mapRef = useRef(null);
  const isFollowingRef = useRef(true);
  const hasFittedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const bounds = getBoundsAround(points);
  // Callers build their points and padding on every render, so they are compared by value.
  const viewKey = JSON.stringify([bounds, padding]);

  const fitBounds = useEffectEvent(() => {
    if (!bounds || !isFollowingRef.current) return;
    mapRef.current.fitBounds(bounds, { isAnimated: hasFittedRef.current });
    hasFittedRef.current = true;
  });

  useEffect(() => {
    isFollowingRef.current = true;
  }, [recenterKey]);

  useEffect(() => {
    if (isReady) fitBounds();
  }, [isReady, viewKey, recenterKey]);

  const handleReady = useCallback(() => setIsReady(true), []);

  function stopFollowing() {
    isFollowingRef.current = false;
  }

  return { ref: mapRef, initialBounds: bounds, onReady: handleReady, onGesture: stopFollowing };
}
