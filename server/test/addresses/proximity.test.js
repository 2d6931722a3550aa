import { describe, expect, it } from 'vitest';
import { buildCsv, createEmptyIndex } from './addressFixtures.js';

const NORTH = { lat: 49.51, lng: 2.51 };
const SOUTH = { lat: 44.51, lng: 2.51 };

function buildStationLine({ lat, lng }, town) {
  return `${lng},${lat},1,Rue de la Gare,${town},`;
}

async function createIndexOfStations(...otherLines) {
  const index = await createEmptyIndex();
  await index.importContent(
    buildCsv(...otherLines, buildStationLine(NORTH, 'Nordville'), buildStationLine(SOUTH, 'Sudville')),
  );
  return index;
}

describe('streets of the same name', () => {
  it('come nearest to the given point first', async () => {
    const { search } = await createIndexOfStations();

    expect(await search('rue de la gare', SOUTH)).toEqual([
      'Rue de la Gare, Sudville',
      'Rue de la Gare, Nordville',
    ]);
  });

  it('rank below those of the town that the user types', async () => {
    const { search } = await createIndexOfStations();

    expect(await search('rue de la gare nordville', SOUTH)).toEqual(['Rue de la Gare, Nordville']);
  });

  it('include the nearest when there are more than a search reads', async () => {
    const farLines = Array.from({ length: 500 }, (_, index) =>
      buildStationLine({ lat: 10 + index / 100, lng: 20 }, `Town ${index}`),
    );
    const { search } = await createIndexOfStations(...farLines);

    expect((await search('1 rue de la g', SOUTH))[0]).toBe('1 Rue de la Gare, Sudville');
  });

  it('come nearest to the vehicles first without a point', async () => {
    const { search, createVehicle } = await createIndexOfStations();
    for (const position of [SOUTH, NORTH, SOUTH]) await createVehicle({ position });

    expect((await search('rue de la gare'))[0]).toBe('Rue de la Gare, Sudville');
  });

  it("keep their order while a vehicle moves across town, which hides the vehicle's position", async () => {
    const [west, east] = [
      { lat: 47, lng: 1.92 },
      { lat: 47, lng: 2.09 },
    ];
    const { search, createVehicle, dispatcher } = await createIndexOfStations(
      buildStationLine(west, 'West'),
      buildStationLine(east, 'East'),
    );
    const vehicle = await createVehicle({ position: west });
    const labelsBeforeMove = await search('rue de la gare');

    await dispatcher.patch(`/vehicles/${vehicle.id}`, { lastLat: east.lat, lastLng: east.lng });

    expect(await search('rue de la gare')).toEqual(labelsBeforeMove);
  });
});

describe('a street that crosses a grid cell', () => {
  it('is listed once', async () => {
    const { search, importContent } = await createEmptyIndex();
    await importContent(buildCsv('2.299,48.85,1,Rue Longue,Valmont,', '2.301,48.85,2,Rue Longue,Valmont,'));

    expect(await search('2 rue longue')).toEqual(['2 Rue Longue, Valmont']);
  });
});
