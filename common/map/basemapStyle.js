const SOURCE_ID = 'basemap';
const FONT_NAME = 'Basemap labels';
const PARK_KINDS = ['park', 'garden', 'forest', 'wood', 'grass', 'cemetery', 'golf_course', 'nature_reserve'];

function buildKindFilter(kinds) {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function buildAreaLayer(sourceLayer, color, filter) {
  return {
    id: sourceLayer,
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    filter,
    paint: { 'fill-color': color },
  };
}

/** `widthScale` multiplies the width of a residential street. */
function buildRoadLayer(kind, color, widthScale) {
  const widthStops = [10, 0.3 * widthScale, 13, widthScale, 15, 3 * widthScale, 18, 14 * widthScale];
  return {
    id: kind,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': 'roads',
    filter: buildKindFilter([kind]),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], ...widthStops],
    },
  };
}

function buildLabelLayer({ colors, mapColors }, { sourceLayer, minzoom, layout }) {
  return {
    id: `${sourceLayer}_labels`,
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    minzoom,
    layout: { 'text-field': ['get', 'name'], 'text-font': [FONT_NAME], 'text-size': 11, ...layout },
    paint: { 'text-color': colors.textTertiary, 'text-halo-color': mapColors.land, 'text-halo-width': 1.5 },
  };
}

/**
 * A MapLibre style for a PMTiles file in the Protomaps schema. It needs no glyph server and no sprites.
 * The caller registers the `pmtiles` protocol.
 */
export function buildBasemapStyle({ theme, tilesUrl, fontUrl }) {
  const { land, water, park, road } = theme.mapColors;

  return {
    version: 8,
    'font-faces': { [FONT_NAME]: fontUrl },
    sources: { [SOURCE_ID]: { type: 'vector', url: `pmtiles://${tilesUrl}` } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': land } },
      buildAreaLayer('landuse', park, buildKindFilter(PARK_KINDS)),
      buildAreaLayer('water', water, ['==', ['geometry-type'], 'Polygon']),
      buildRoadLayer('minor_road', road, 1),
      buildRoadLayer('major_road', road, 2),
      buildRoadLayer('highway', road, 3),
      buildLabelLayer(theme, { sourceLayer: 'roads', minzoom: 14.5, layout: { 'symbol-placement': 'line' } }),
      buildLabelLayer(theme, { sourceLayer: 'places', minzoom: 0, layout: { 'text-padding': 28 } }),
    ],
  };
}
