import { getBoundsAround, isWithinBounds, MIN_SPAN_DEGREES } from './bounds';

describe('getBoundsAround', () => {
  it('is null without points', () => {
    expect(getBoundsAround([])).toBeNull();
  });

  it('shows the neighbourhood of a single point', () => {
    const { west, east } = getBoundsAround([{ lat: 48.85, lng: 2.35 }]);

    expect(east - west).toBeCloseTo(MIN_SPAN_DEGREES);
  });

  it('leaves a margin around the outer points', () => {
    const bounds = getBoundsAround([
      { lat: 48, lng: 2 },
      { lat: 49, lng: 3 },
    ]);

    expect(isWithinBounds({ lat: 47.9, lng: 3.1 }, bounds)).toBe(true);
  });

  it('stays within the projection', () => {
    const bounds = getBoundsAround([
      { lat: -80, lng: -170 },
      { lat: 80, lng: 170 },
    ]);

    expect(bounds).toEqual({ west: -180, south: -85, east: 180, north: 85 });
  });
});
