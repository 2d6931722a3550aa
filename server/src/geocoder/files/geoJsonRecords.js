import { pipeline } from 'node:stream';
import split from 'split2';
import { AddressFileError } from './AddressFileError.js';

// A country's border is one line of several megabytes.
const MAX_LINE_LENGTH = 20_000_000;
const RECORD_SEPARATOR = '\x1e';
const FORMAT_MESSAGE = 'Expected one GeoJSON feature per line, as "osmium export -f geojsonseq" writes';

function trimLine(line) {
  return line.replace(RECORD_SEPARATOR, '').trim();
}

export function isGeoJson(head) {
  return trimLine(head).startsWith('{');
}

function parseFeature(line, lineNumber) {
  let feature;
  try {
    feature = JSON.parse(line);
  } catch (error) {
    throw new AddressFileError(lineNumber, `${FORMAT_MESSAGE} (${error.message})`);
  }
  if (feature?.type !== 'Feature') throw new AddressFileError(lineNumber, FORMAT_MESSAGE);
  return feature;
}

/** The positions of a point, a line or the outer ring of a polygon; of the first part, when there are several. */
function listPositions(coordinates) {
  if (!Array.isArray(coordinates?.[0])) return Array.isArray(coordinates) ? [coordinates] : [];
  return Array.isArray(coordinates[0][0]) ? listPositions(coordinates[0]) : coordinates;
}

function getRangeCenter(values) {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return (minimum + maximum) / 2;
}

/** The centre of an outline, or the middle vertex of a line, whose centre may lie off the road. */
function getRepresentativePoint(geometry) {
  const positions = listPositions(geometry?.coordinates).filter(Array.isArray);
  if (positions.length === 0) return {};
  if (!String(geometry.type).endsWith('Polygon')) {
    const [lng, lat] = positions[Math.floor(positions.length / 2)];
    return { lat, lng };
  }
  return {
    lat: getRangeCenter(positions.map(([, lat]) => lat)),
    lng: getRangeCenter(positions.map(([lng]) => lng)),
  };
}

function convertFeature({ properties, geometry }) {
  const tags = properties ?? {};
  const isRoad = tags.highway && geometry?.type === 'LineString';
  return {
    // The names without "addr:" are those of OpenAddresses, which also publishes GeoJSON lines.
    number: tags['addr:housenumber'] ?? tags.number,
    street: tags['addr:street'] ?? tags['addr:place'] ?? (isRoad ? tags.name : tags.street),
    locality: tags['addr:city'] ?? tags.city,
    postcode: tags['addr:postcode'] ?? tags.postcode,
    countryCode: tags['addr:country'],
    ...getRepresentativePoint(geometry),
  };
}

/** Yields the features of a GeoJSON text sequence, with or without record separators. */
export async function* readGeoJsonRecords(stream) {
  const lines = pipeline(stream, split({ maxLength: MAX_LINE_LENGTH }), () => {});
  let lineNumber = 0;
  try {
    for await (const rawLine of lines) {
      lineNumber += 1;
      const line = trimLine(rawLine);
      if (line) yield { lineNumber, ...convertFeature(parseFeature(line, lineNumber)) };
    }
  } catch (error) {
    if (!lines.overflow) throw error;
    throw new AddressFileError(lineNumber + 1, `${FORMAT_MESSAGE}, of at most ${MAX_LINE_LENGTH} characters`);
  }
}
