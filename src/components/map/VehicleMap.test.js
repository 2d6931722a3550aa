import { screen } from '@testing-library/react-native';
import { renderWithMap } from '../../../test/support/renderWithMap';
import { VehicleMap } from './VehicleMap';

function buildVehicle(values) {
  const lastSeenAt = new Date(Date.now() - 2.5 * 3_600_000).toISOString();
  return { plate: 'TS 1', status: 'available', lastLat: 48.85, lastLng: 2.35, lastSeenAt, ...values };
}

describe('VehicleMap', () => {
  it('shows the last position and its age', async () => {
    await renderWithMap(<VehicleMap vehicle={buildVehicle()} />);

    expect(screen.getByRole('img', { name: 'TS 1 · Available' }).props.point).toEqual({
      lat: 48.85,
      lng: 2.35,
    });
    expect(screen.getByText('Last seen 2 h ago')).toBeVisible();
  });

  it('shows no map without coordinates', async () => {
    await renderWithMap(<VehicleMap vehicle={buildVehicle({ lastLat: null, lastLng: null })} />);

    expect(screen.queryByTestId('map')).toBeNull();
  });
});
