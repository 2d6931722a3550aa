let vehicleCount = 0;

/** A valid body for POST /vehicles, with a plate of its own. */
export function buildVehicle(overrides) {
  vehicleCount += 1;
  return {
    plate: `TS ${String(vehicleCount).padStart(4, '0')}`,
    make: 'Renault',
    model: 'Trafic',
    year: 2024,
    fuel: 'diesel',
    seats: 9,
    mileageKm: 20_000,
    ...overrides,
  };
}
