import { getSuggestedWindowMinutes } from '../rules/reservationWindow.js';
import { estimateTravel } from '../rules/travel.js';

export function getTravelEstimate({ organization }, { pickupLat, pickupLng, destLat, destLng }) {
  const pickup = { lat: pickupLat, lng: pickupLng };
  const estimate = estimateTravel(pickup, { lat: destLat, lng: destLng }, organization.averageSpeedKmh);
  return { ...estimate, suggestedWindowMinutes: getSuggestedWindowMinutes(estimate.durationMinutes) };
}
