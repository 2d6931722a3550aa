import Supercluster from 'supercluster';
import { getBoundsOf, MIN_SPAN_DEGREES } from './bounds';
import { getVehiclePoint } from './positions';

const TILE_SIZE = 256;
// About the size of a marker with its plate.
const CLUSTER_RADIUS = 50;
const MAX_ZOOM = 20;
// Markers just outside the view are drawn too, so that a short pan shows no gap.
const OVERSCAN_RATIO = 0.3;

/** The whole zoom level at which `bounds` are `viewWidth` points wide. */
export function getZoomLevel({ west, east }, viewWidth) {
  const zoom = Math.log2((360 * viewWidth) / ((east - west) * TILE_SIZE));
  return Math.min(Math.max(Math.round(zoom), 0), MAX_ZOOM);
}

function convertToFeature(vehicle) {
  return {
    type: 'Feature',
    properties: { vehicle },
    geometry: { type: 'Point', coordinates: [vehicle.lastLng, vehicle.lastLat] },
  };
}

function getOverscanBox({ west, south, east, north }) {
  const lngMargin = (east - west) * OVERSCAN_RATIO;
  const latMargin = (north - south) * OVERSCAN_RATIO;
  return [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin];
}

/**
 * Groups the vehicles whose markers would overlap at `zoom`. Only that level is indexed, because every poll
 * indexes again. Returns a function that gives the `{ vehicles, clusters }` to draw within some bounds.
 */
export function clusterVehicles(vehicles, zoom) {
  const index = new Supercluster({ minZoom: zoom, maxZoom: zoom, radius: CLUSTER_RADIUS, extent: TILE_SIZE });
  index.load(vehicles.filter(getVehiclePoint).map(convertToFeature));

  function describeCluster({ id, geometry }) {
    const [lng, lat] = geometry.coordinates;
    const members = index.getLeaves(id, Infinity).map(({ properties }) => properties.vehicle);
    return { id, lat, lng, count: members.length, ...getBoundsOf(members.map(getVehiclePoint)) };
  }

  return function getMarkersWithin(bounds) {
    const features = index.getClusters(getOverscanBox(bounds), zoom);
    return {
      vehicles: features
        .filter(({ properties }) => !properties.cluster)
        .map(({ properties }) => properties.vehicle),
      clusters: features.filter(({ properties }) => properties.cluster).map(describeCluster),
    };
  };
}

/** False for vehicles in one car park: they still overlap when the map zooms to their bounds. */
export function canZoomIntoCluster({ west, south, east, north }) {
  return Math.max(east - west, north - south) > MIN_SPAN_DEGREES / 4;
}
