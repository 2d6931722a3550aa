import { clusterVehicles, getZoomLevel, hasRoomForTag } from './clusters';

const PARIS = { west: 2.25, south: 48.8, east: 2.45, north: 48.9 };
const CITY_ZOOM = 11;

function buildVehicle(id, lastLat, lastLng) {
  return { id, status: 'available', lastLat, lastLng };
}

describe('clusterVehicles', () => {
  it('groups overlapping vehicles and leaves a distant one alone', () => {
    const distantVehicle = buildVehicle('c', 48.89, 2.44);
    const vehicles = [buildVehicle('a', 48.85, 2.3), buildVehicle('b', 48.851, 2.301), distantVehicle];

    expect(clusterVehicles(vehicles, CITY_ZOOM)(PARIS)).toMatchObject({
      vehicles: [distantVehicle],
      clusters: [
        {
          count: 2,
          statusCounts: { available: 2, in_use: 0 },
          bounds: { west: 2.3, south: 48.85, east: 2.301, north: 48.851 },
        },
      ],
    });
  });

  it('omits vehicles without a position or far outside the view', () => {
    const vehicles = [buildVehicle('a', null, null), buildVehicle('b', 45.76, 4.83)];

    expect(clusterVehicles(vehicles, CITY_ZOOM)(PARIS)).toEqual({ vehicles: [], clusters: [] });
  });
});

describe('getZoomLevel', () => {
  it('gives the level of a city on a phone', () => {
    expect(getZoomLevel(PARIS, 390)).toBe(CITY_ZOOM);
  });

  it('stays finite for a view without a width', () => {
    expect(getZoomLevel({ west: 2, east: 2 }, 390)).toBe(20);
  });
});

describe('hasRoomForTag', () => {
  const view = { bounds: PARIS, viewWidth: 390 };
  const upperPoint = { lat: 48.86, lng: 2.3 };
  const lowerPoint = { lat: 48.85, lng: 2.31 };

  it('is false above a close marker', () => {
    expect(hasRoomForTag(upperPoint, [lowerPoint], view)).toBe(false);
  });

  it('is true below a close marker', () => {
    expect(hasRoomForTag(lowerPoint, [upperPoint], view)).toBe(true);
  });
});

describe("a cluster's isSeparable", () => {
  function getCluster(lngDistance, zoom) {
    const vehicles = [buildVehicle('a', 48.85, 2.3), buildVehicle('b', 48.85, 2.3 + lngDistance)];
    return clusterVehicles(vehicles, zoom)(PARIS).clusters[0];
  }

  it('is false for vehicles in one car park', () => {
    expect(getCluster(0.0002, CITY_ZOOM).isSeparable).toBe(false);
  });

  it('is true for vehicles a few streets apart', () => {
    expect(getCluster(0.005, CITY_ZOOM).isSeparable).toBe(true);
  });
});
