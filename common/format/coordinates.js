const DISPLAYED_DECIMAL_COUNT = 5;

const URL_POINT = String.raw`(-?\d+(?:\.\d+)?),[+\s]*(-?\d+(?:\.\d+)?)`;

// A link may hold both a marker and the centre of the view, so the patterns of markers come first.
const URL_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  new RegExp(String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${URL_POINT}`),
  new RegExp(String.raw`(?:/place/|/search/|[?&]ll=)${URL_POINT}`),
  new RegExp(String.raw`(?:geo:|/@)${URL_POINT}`, 'i'),
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Whole degrees need the degree sign, so that "12, 14" stays a search for house numbers.
const ANGLE = String.raw`([+-]?\d{1,3}[.,]\d+|[+-]?${DECIMAL}(?= ?°))(?: ?°(?: ?(${DECIMAL}) ?'(?: ?(${DECIMAL}) ?")?)?)?`;
const SEPARATOR = String.raw`(?: ?[,;/] ?| )`;
const HEMISPHERE = '([NSEWO])';

const SIGNED_PAIR_PATTERN = new RegExp(`^${ANGLE}${SEPARATOR}${ANGLE}$`);
const SUFFIXED_PAIR_PATTERN = new RegExp(`^${ANGLE} ?${HEMISPHERE}${SEPARATOR}?${ANGLE} ?${HEMISPHERE}$`);
const PREFIXED_PAIR_PATTERN = new RegExp(`^${HEMISPHERE} ?${ANGLE}${SEPARATOR}?${HEMISPHERE} ?${ANGLE}$`);

function parseDecimal(text = '0') {
  return Number(text.replace(',', '.'));
}

function parseAngle([degrees, minutes, seconds]) {
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) >= 60) return NaN;
  const magnitude =
    Math.abs(parseDecimal(degrees)) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return degrees.startsWith('-') ? -magnitude : magnitude;
}

/** O is west in French and Spanish. */
function parseOrientedAngle(angleParts, hemisphere) {
  const angle = parseAngle(angleParts);
  const axis = 'NS'.includes(hemisphere) ? 'lat' : 'lng';
  return { [axis]: 'SWO'.includes(hemisphere) ? -Math.abs(angle) : angle };
}

function normalizePair(text) {
  return text
    .toUpperCase()
    .replace(/\b(LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\b\s*[:=]?|[()[\]]/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function parsePair(text) {
  const pair = normalizePair(text);

  const signed = SIGNED_PAIR_PATTERN.exec(pair);
  if (signed) {
    const angles = [parseAngle(signed.slice(1, 4)), parseAngle(signed.slice(4, 7))];
    const [lat, lng] = /^\W*(lon|lng)/i.test(text) ? angles.reverse() : angles;
    return { lat, lng };
  }
  const suffixed = SUFFIXED_PAIR_PATTERN.exec(pair);
  if (suffixed) {
    return {
      ...parseOrientedAngle(suffixed.slice(1, 4), suffixed[4]),
      ...parseOrientedAngle(suffixed.slice(5, 8), suffixed[8]),
    };
  }
  const prefixed = PREFIXED_PAIR_PATTERN.exec(pair);
  return (
    prefixed && {
      ...parseOrientedAngle(prefixed.slice(2, 5), prefixed[1]),
      ...parseOrientedAngle(prefixed.slice(6, 9), prefixed[5]),
    }
  );
}

function parseUrl(text) {
  const url = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = URL_PATTERNS.map((pattern) => pattern.exec(url)).find(Boolean);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

/**
 * Reads decimal degrees, degrees with minutes and seconds, a geo: URI or a link to a map.
 * Returns null for any other text, and for (0, 0), which links use to mean "no position".
 *
 * @returns {{ lat: number, lng: number } | null}
 */
export function parseCoordinates(text) {
  const point = /\b(geo:|https?:\/\/)/i.test(text) ? parseUrl(text) : parsePair(text);
  const isInRange = point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
  return isInRange && (point.lat !== 0 || point.lng !== 0) ? point : null;
}

/** To about a metre, with decimal points in every language, so that any map reads it. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(DISPLAYED_DECIMAL_COUNT)}, ${lng.toFixed(DISPLAYED_DECIMAL_COUNT)}`;
}
