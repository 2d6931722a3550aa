import { searchVehicles } from './vehicleSearch';

const JUMPY = { plate: 'AB-123-CD', make: 'Citroën', model: 'Jumpy', trip: { driverName: 'Lucía Ramos' } };
const TRAFIC = { plate: 'SBC 4821', make: 'Renault', model: 'Trafic', trip: null };

describe('searchVehicles', () => {
  it.each([
    ['ab123', [JUMPY]],
    ['sbc-48', [TRAFIC]],
    ['citroen lucia', [JUMPY]],
    ['renault lucia', []],
    ['  ', [JUMPY, TRAFIC]],
  ])('matches "%s"', (text, expectedVehicles) => {
    expect(searchVehicles([JUMPY, TRAFIC], text)).toEqual(expectedVehicles);
  });
});
