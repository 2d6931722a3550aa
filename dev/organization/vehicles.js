/** `dueInDays` holds the days from the seed to the next service and to the insurance expiry. */
function defineVehicle(plate, make, model, year, fuel, seats, mileageKm, dueInDays) {
  return { plate, make, model, year, fuel, seats, mileageKm, dueInDays };
}

export const DEMO_DRIVER_VEHICLE = defineVehicle(
  'SBC 4821',
  'Toyota',
  'Corolla',
  2024,
  'hybrid',
  5,
  31_480,
  [96, 240],
);

export const SIMULATED_VEHICLES = [
  defineVehicle('SBA 1937', 'Mercedes-Benz', 'Vito Tourer', 2022, 'diesel', 9, 88_215, [41, 152]),
  defineVehicle('SBF 7302', 'BYD', 'e6', 2024, 'electric', 5, 27_904, [130, 301]),
  defineVehicle('SAZ 5568', 'Hyundai', 'Staria', 2023, 'diesel', 9, 61_370, [6, 198]),
  defineVehicle('SBD 2046', 'Volkswagen', 'Virtus', 2023, 'petrol', 5, 44_762, [58, 12]),
  defineVehicle('SBG 9115', 'Toyota', 'Corolla Cross', 2025, 'hybrid', 5, 12_338, [144, 330]),
  defineVehicle('SAX 3490', 'Peugeot', 'Traveller', 2021, 'diesel', 8, 112_650, [33, 87]),
  defineVehicle('SBE 6753', 'Nissan', 'Leaf', 2023, 'electric', 5, 38_091, [75, 176]),
  defineVehicle('SBB 8274', 'Chevrolet', 'Spin', 2022, 'petrol', 7, 73_526, [52, 121]),
];

/** The simulator never books them, so that a new reservation finds a vehicle. */
export const SPARE_VEHICLES = [
  defineVehicle('SAY 1608', 'Mercedes-Benz', 'Sprinter', 2021, 'diesel', 16, 134_880, [64, 209]),
  defineVehicle('SBH 3359', 'Kia', 'Niro', 2025, 'hybrid', 5, 8417, [160, 344]),
  defineVehicle('SAW 7781', 'Toyota', 'Hilux', 2020, 'diesel', 5, 149_203, [-4, 66]),
];

export const MAINTENANCE_VEHICLE = defineVehicle(
  'SAV 4127',
  'Ford',
  'Transit',
  2020,
  'diesel',
  12,
  171_945,
  [1, 103],
);
export const RETIRED_VEHICLE = defineVehicle('SAK 9052', 'Renault', 'Kangoo', 2014, 'petrol', 5, 286_730, []);
