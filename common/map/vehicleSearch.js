/** Ignores case, accents, spaces and hyphens, so that "ab123" finds "AB-123-CD" and "lucia" finds "Lucía". */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s-]/g, '')
    .toLowerCase();
}

/** The items of GET /vehicles/positions whose plate, make, model or driver hold every word of `text`. */
export function searchVehicles(vehicles, text) {
  const words = text.split(/\s+/).map(normalizeText).filter(Boolean);
  if (words.length === 0) return vehicles;

  return vehicles.filter(({ plate, make, model, trip }) => {
    const searchedText = normalizeText([plate, make, model, trip?.driverName].join('|'));
    return words.every((word) => searchedText.includes(word));
  });
}

/** Retired vehicles appear only when `status` asks for them, or when the map was opened on one. */
export function filterByStatus(vehicles = [], status, initialVehicleId) {
  if (status) return vehicles.filter((vehicle) => vehicle.status === status);
  return vehicles.filter((vehicle) => vehicle.status !== 'retired' || vehicle.id === initialVehicleId);
}
