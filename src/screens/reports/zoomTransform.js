export const MAX_ZOOM_SCALE = 4;

export const NO_ZOOM = { scale: 1, x: 0, y: 0 };

const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

function measureTouches([first, second = first]) {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/**
 * The zoom after the fingers have moved from `previousTouches` to `touches`, both as `{ x, y }` from the view's
 * centre. The point under the fingers stays there, and the content keeps covering a view of `size`.
 */
export function moveZoom(zoom, previousTouches, touches, size) {
  if (previousTouches.length !== touches.length) return zoom;
  const from = measureTouches(previousTouches);
  const to = measureTouches(touches);
  const scale = clampValue(zoom.scale * (from.spread > 0 ? to.spread / from.spread : 1), 1, MAX_ZOOM_SCALE);

  function getTranslation(axis, length) {
    const limit = (length * (scale - 1)) / 2;
    return clampValue(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -limit, limit);
  }

  return scale === 1
    ? NO_ZOOM
    : { scale, x: getTranslation('x', size.width), y: getTranslation('y', size.height) };
}
