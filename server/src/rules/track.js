import { millisecondsInHour } from 'date-fns/constants';
import { getHaversineDistanceKm } from './travel.js';

const MAX_PLAUSIBLE_SPEED_KMH = 250;
// Keeps the search linear. A longer run of outliers is bridged through the longest path so far.
const MAX_PREDECESSOR_COUNT = 20;

function isBetterPath(path, otherPath) {
  if (path.pingCount !== otherPath.pingCount) return path.pingCount > otherPath.pingCount;
  return path.distanceKm < otherPath.distanceKm;
}

/** The best path that ends at `ping`: one of `candidatePaths` extended at a plausible speed, or `ping` alone. */
function findBestPathTo(ping, candidatePaths) {
  let bestPath = { ping, previous: null, pingCount: 1, distanceKm: 0 };
  for (const previous of candidatePaths) {
    const pingCount = previous.pingCount + 1;
    if (pingCount < bestPath.pingCount) continue;

    const stepKm = getHaversineDistanceKm(previous.ping, ping);
    const stepHours = (ping.recordedAt - previous.ping.recordedAt) / millisecondsInHour;
    if (stepKm > MAX_PLAUSIBLE_SPEED_KMH * stepHours) continue;

    const path = { ping, previous, pingCount, distanceKm: previous.distanceKm + stepKm };
    if (isBetterPath(path, bestPath)) bestPath = path;
  }
  return bestPath;
}

/**
 * Keeps the most pings that a vehicle can have joined at a plausible speed, and sums their distance.
 * Comparing each ping with the last one kept would instead trust the first fix, which is often the worst.
 *
 * @param {{ lat: number, lng: number, recordedAt: Date }[]} pings In `recordedAt` order.
 */
export function findPlausiblePath(pings) {
  let longestPath = null;
  let recentPaths = [];
  for (const ping of pings) {
    const path = findBestPathTo(ping, longestPath ? [longestPath, ...recentPaths] : []);
    if (!longestPath || isBetterPath(path, longestPath)) longestPath = path;
    recentPaths = [path, ...recentPaths.slice(0, MAX_PREDECESSOR_COUNT - 1)];
  }

  const points = [];
  for (let path = longestPath; path; path = path.previous) points.push(path.ping);
  return { points: points.reverse(), distanceKm: longestPath?.distanceKm ?? 0 };
}

/** At most `maxCount` evenly spread points, the first and the last among them. */
export function samplePoints(points, maxCount) {
  if (points.length <= maxCount) return points;
  const step = (points.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => points[Math.round(index * step)]);
}
