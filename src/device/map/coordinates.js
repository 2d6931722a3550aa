export function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function convertToRegion({ west, south, east, north }) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android reports a negative span for a view that crosses the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: longitude - longitudeSpan / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
  };
}
