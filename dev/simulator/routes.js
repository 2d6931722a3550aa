import { getHaversineDistanceKm } from '../../server/src/rules/travel.js';
import { TOWN_ADDRESSES, TOWN_NAME, TOWN_ROUTES } from '../organization/town.js';

/** A demo address with the label that the address search gives it. */
export function getAddress(name) {
  const { lat, lng } = TOWN_ADDRESSES.find((address) => address.label === name);
  return { label: `${name}, ${TOWN_NAME}`, lat, lng };
}

function buildRoute(pickupName, destinationName, coordinates) {
  const points = [];
  for (const [lng, lat] of coordinates) {
    const previousPoint = points.at(-1);
    const offsetKm = previousPoint
      ? previousPoint.offsetKm + getHaversineDistanceKm(previousPoint, { lat, lng })
      : 0;
    points.push({ lat, lng, offsetKm });
  }
  return {
    pickup: getAddress(pickupName),
    destination: getAddress(destinationName),
    points,
    lengthKm: points.at(-1).offsetKm,
  };
}

/** Each demo route in both directions, so that vehicles end their trips at other trips' pickups. */
export const ROUTES = TOWN_ROUTES.flatMap(({ from, to, coordinates }) => [
  buildRoute(from, to, coordinates),
  buildRoute(to, from, coordinates.toReversed()),
]);

export function findRoute({ pickupAddress, destAddress }) {
  return ROUTES.find(
    ({ pickup, destination }) => pickup.label === pickupAddress && destination.label === destAddress,
  );
}

/** The `{ lat, lng }` at `offsetKm` from the start of the route. */
export function getPointAlongRoute({ points }, offsetKm) {
  const nextIndex = points.findIndex((point) => point.offsetKm > offsetKm);
  if (nextIndex === -1) return { lat: points.at(-1).lat, lng: points.at(-1).lng };

  const [from, to] = points.slice(nextIndex - 1);
  const fraction = (offsetKm - from.offsetKm) / (to.offsetKm - from.offsetKm);
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}
