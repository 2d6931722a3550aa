import { buildRecentResult, buildSavedResult } from '../geocoder/results.js';
import { filterByLabel } from '../geocoder/wordMatching.js';
import { findFleetCenter, findRecentAddresses } from '../models/addressHints.js';
import { findOfferedSavedAddresses } from '../models/savedAddresses.js';

const RESULT_COUNT = 10;
const COUNTS_WITHOUT_TEXT = { saved: 20, recent: 10 };
const COUNTS_WITH_TEXT = { saved: 4, recent: 3 };

// About 25 km. The order of results depends on the point, so an exact one would let any member locate a vehicle.
const FLEET_CENTER_PRECISION_DEGREES = 0.25;

function roundFleetCoordinate(degrees) {
  return Math.round(degrees / FLEET_CENTER_PRECISION_DEGREES) * FLEET_CENTER_PRECISION_DEGREES;
}

async function getApproximateFleetCenter(context) {
  const center = await findFleetCenter(context);
  return center && { lat: roundFleetCoordinate(center.lat), lng: roundFleetCoordinate(center.lng) };
}

function isSameAddress(result, knownResult) {
  const isSamePoint = result.lat === knownResult.lat && result.lng === knownResult.lng;
  return isSamePoint && [knownResult.label, knownResult.secondaryText].includes(result.label);
}

function omitKnownResults(results, knownResults) {
  return results.filter((result) => !knownResults.some((knownResult) => isSameAddress(result, knownResult)));
}

async function listSavedAndRecentResults(context, text) {
  const counts = text ? COUNTS_WITH_TEXT : COUNTS_WITHOUT_TEXT;
  const selectMatches = (results) => (text ? filterByLabel(results, text) : results);

  const savedAddresses = await findOfferedSavedAddresses(context);
  const savedResults = selectMatches(savedAddresses.map(buildSavedResult)).slice(0, counts.saved);
  const recentAddresses = await findRecentAddresses(context);
  const recentResults = omitKnownResults(selectMatches(recentAddresses.map(buildRecentResult)), savedResults);
  return [...savedResults, ...recentResults.slice(0, counts.recent)];
}

async function listGeocoderResults(context, { q, lat, lng }) {
  if (!q) return [];
  const near = lat === undefined ? await getApproximateFleetCenter(context) : { lat, lng };
  return context.geocoder.search({ text: q, near, language: context.actor.language, limit: RESULT_COUNT });
}

export async function searchAddresses(context, query) {
  const [knownResults, geocoderResults] = await Promise.all([
    listSavedAndRecentResults(context, query.q),
    listGeocoderResults(context, query),
  ]);
  const newResults = omitKnownResults(geocoderResults, knownResults);
  return { items: [...knownResults, ...newResults.slice(0, RESULT_COUNT - knownResults.length)] };
}
