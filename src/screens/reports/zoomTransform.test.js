import { moveZoom, NO_ZOOM } from './zoomTransform';

const SIZE = { width: 400, height: 600 };
const buildTouches = (...xValues) => xValues.map((x) => ({ x, y: 0 }));

describe('moveZoom', () => {
  it('zooms around the point between the fingers', () => {
    expect(moveZoom(NO_ZOOM, buildTouches(50, 150), buildTouches(0, 200), SIZE)).toEqual({
      scale: 2,
      x: -100,
      y: 0,
    });
  });

  it('stops a drag at the edge of the photo', () => {
    expect(moveZoom({ scale: 2, x: 0, y: 0 }, buildTouches(0), buildTouches(350), SIZE).x).toBe(200);
  });

  it('returns to the whole photo after a pinch past its size', () => {
    expect(moveZoom({ scale: 2, x: 80, y: 0 }, buildTouches(0, 200), buildTouches(90, 110), SIZE)).toBe(
      NO_ZOOM,
    );
  });

  it('does not jump when a finger lifts', () => {
    const zoom = { scale: 2, x: 0, y: 0 };

    expect(moveZoom(zoom, buildTouches(0, 200), buildTouches(200), SIZE)).toBe(zoom);
  });
});
