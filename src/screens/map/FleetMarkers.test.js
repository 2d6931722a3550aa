import { screen } from '@testing-library/react-native';
import { createMapAdapters } from '../../../test/support/device/map';
import { renderWithMap } from '../../../test/support/renderWithMap';
import { FleetMarkers } from './FleetMarkers';

const VEHICLE_COUNT = 2000;
const COLUMN_COUNT = 50;
const GRID_STEP_DEGREES = 0.004;
const CITY_BOUNDS = { west: 2.2, south: 48.75, east: 2.6, north: 49 };
const STREET_BOUNDS = { west: 2.3, south: 48.8, east: 2.32, north: 48.82 };
const handlePress = jest.fn();

function buildFleet() {
  return Array.from({ length: VEHICLE_COUNT }, (_, index) => ({
    id: `vehicle-${index}`,
    plate: `TS ${index}`,
    status: 'available',
    lastLat: 48.8 + Math.floor(index / COLUMN_COUNT) * GRID_STEP_DEGREES,
    lastLng: 2.3 + (index % COLUMN_COUNT) * GRID_STEP_DEGREES,
    lastSeenAt: null,
    trip: null,
  }));
}

/** A poll's response: every object is new, and only the first vehicle has other values. */
function buildFleetWithChange(changes) {
  const [firstVehicle, ...otherVehicles] = buildFleet();
  return [{ ...firstVehicle, ...changes }, ...otherVehicles];
}

function buildMarkers(props) {
  return (
    <FleetMarkers
      vehicles={buildFleet()}
      onVehiclePress={handlePress}
      onClusterPress={handlePress}
      {...props}
    />
  );
}

describe('FleetMarkers with 2,000 vehicles', () => {
  it('draws fewer than 100 markers, which account for every vehicle', async () => {
    await renderWithMap(buildMarkers({ bounds: CITY_BOUNDS }));

    const labels = screen.getAllByTestId('map-marker').map(({ props }) => props.accessibilityLabel);
    const vehicleCount = labels.reduce((sum, label) => sum + (Number.parseInt(label, 10) || 1), 0);
    expect(labels.length).toBeLessThan(100);
    expect(vehicleCount).toBe(VEHICLE_COUNT);
  });

  it.each([
    ['alone', STREET_BOUNDS],
    ['in a cluster', CITY_BOUNDS],
  ])('renders one marker when a vehicle moves %s', async (_, bounds) => {
    const { map } = createMapAdapters();
    const MapMarker = jest.spyOn(map, 'MapMarker');
    await renderWithMap(buildMarkers({ bounds }), { map });
    MapMarker.mockClear();

    await screen.rerender(buildMarkers({ bounds, vehicles: buildFleetWithChange({ lastLat: 48.80005 }) }));

    expect(MapMarker).toHaveBeenCalledTimes(1);
  });

  it('keeps the selected vehicle out of the clusters', async () => {
    const vehicles = buildFleet();

    await renderWithMap(buildMarkers({ bounds: CITY_BOUNDS, vehicles, selectedVehicle: vehicles[777] }));

    expect(screen.getByRole('button', { name: 'TS 777 · Available' })).toBeVisible();
  });

  it('shows the age of a stale position', async () => {
    const lastSeenAt = new Date(Date.now() - 10.5 * 60_000).toISOString();

    await renderWithMap(
      buildMarkers({
        bounds: STREET_BOUNDS,
        vehicles: buildFleetWithChange({ status: 'in_use', lastSeenAt }),
      }),
    );

    expect(screen.getByRole('button', { name: 'TS 0 · In use · 10 min ago' })).toBeVisible();
  });
});
