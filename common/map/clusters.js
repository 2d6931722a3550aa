import Supercluster from 'supercluster';
import { VEHICLE_STATUS_VALUES } from '../api/generated/constants';
import { getBoundsOf, MIN_SPAN_DEGREES } from './bounds';
import { getVehiclePoint } from './positions';

const TILE_SIZE = 256;
// A small fleet is grouped only where discs would hide each other. A large one is thinned out.
const MAX_SMALL_FLEET_SIZE = 40;
const SMALL_FLEET_RADIUS = 20;
const LARGE_FLEET_RADIUS = 80;
// The area under a disc that its tag takes, measured to the centre of a neighbouring marker.
const TAG_CLEARANCE = { horizontal: 62, vertical: 48 };
const MAX_ZOOM = 20;
// The level at which a phone shows MIN_SPAN_DEGREES, which is the closest that a map zooms by itself.
const MAX_FITTED_ZOOM = 16;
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

/** The number of vehicles in each status, zero included. */
export function countByStatus(vehicles) {
  const counts = Object.fromEntries(VEHICLE_STATUS_VALUES.map((status) => [status, 0]));
  for (const { status } of vehicles) counts[status] += 1;
  return counts;
}

/** False for vehicles in one car park: they still overlap when the map zooms to their bounds. */
function isSeparable({ west, south, east, north }, zoom) {
  return zoom < MAX_FITTED_ZOOM && Math.max(east - west, north - south) > MIN_SPAN_DEGREES / 4;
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
  const radius = vehicles.length > MAX_SMALL_FLEET_SIZE ? LARGE_FLEET_RADIUS : SMALL_FLEET_RADIUS;
  const index = new Supercluster({ minZoom: zoom, maxZoom: zoom, radius, extent: TILE_SIZE });
  index.load(vehicles.filter(getVehiclePoint).map(convertToFeature));

  function describeCluster({ id, geometry }) {
    const [lng, lat] = geometry.coordinates;
    const members = index.getLeaves(id, Infinity).map(({ properties }) => properties.vehicle);
    const bounds = getBoundsOf(members.map(getVehiclePoint));
    return {
      id,
      lat,
      lng,
      count: members.length,
      statusCounts: countByStatus(members),
      bounds,
      isSeparable: isSeparable(bounds, zoom),
    };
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

/** Whether a tag under `point` stays clear of the markers at `otherPoints`, when `bounds` are `viewWidth` wide. */
export function hasRoomForTag(point, otherPoints, { bounds, viewWidth }) {
  const lngScale = viewWidth / (bounds.east - bounds.west);
  const latScale = lngScale / Math.cos((point.lat * Math.PI) / 180);

  return otherPoints.every(({ lat, lng }) => {
    const distanceBelow = (point.lat - lat) * latScale;
    const isInTagRows = distanceBelow >= 0 && distanceBelow < TAG_CLEARANCE.vertical;
    return !isInTagRows || Math.abs(point.lng - lng) * lngScale >= TAG_CLEARANCE.horizontal;
  });
}
