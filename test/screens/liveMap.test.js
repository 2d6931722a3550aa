import { isWithinBounds } from '@redlane/common/map/bounds';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../support/device';
import { tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { launchPhone } from '../support/phone';
import { DESTINATION, PICKUP } from '../support/reservations';
import { createStartedTrip } from '../support/startedTrip';

const NORTH_DEPOT = { lat: 48.9, lng: 2.3 };

async function openLiveMap(user, device) {
  const phone = await launchPhone({ user, device });
  await tapControl('Live map');
  await screen.findByText(/^Updated /);
  return phone;
}

/** "TS 1" is on a trip, and "TS 2" is in maintenance at the north depot. */
async function createFleet(tripValues) {
  const trip = await createStartedTrip(tripValues);
  await trip.sendPings([PICKUP, { lat: 48.8445, lng: 2.371 }]);
  await trip.createVehicle({ position: NORTH_DEPOT, status: 'maintenance', model: 'Kangoo' });
  return trip;
}

function findMarker(name) {
  return screen.findByRole('button', { name });
}

describe('the live map', () => {
  it('shows only the status whose chip is selected', async () => {
    await openLiveMap((await createFleet()).administrator);
    await findMarker('TS 1 · In use');

    await tapControl(/^Maintenance\s*1$/);

    await waitFor(() => expect(screen.queryByRole('button', { name: 'TS 1 · In use' })).toBeNull());
    expect(await findMarker('TS 2 · Maintenance')).toBeVisible();
  });

  it("shows a tapped vehicle's trip and track", async () => {
    const { device } = await openLiveMap((await createFleet()).administrator);

    await tapControl('TS 1 · In use');

    expect(await screen.findByText(/^Marco Silva · 38 km\/h · Live/)).toBeVisible();
    expect(await screen.findByText(/^Arrives about/)).toBeVisible();
    expect(await screen.findByTestId('map-solid-line')).toBeVisible();
    await waitFor(() =>
      expect(isWithinBounds(DESTINATION, device.map.fitBounds.mock.lastCall[0])).toBe(true),
    );
  });

  it('calls the driver from the card', async () => {
    const { administrator, driver } = await createFleet();
    const { device } = await openLiveMap(administrator);
    await tapControl('TS 1 · In use');

    await tapControl('Call');

    expect(device.links.callPhone).toHaveBeenCalledWith(driver.phone);
  });

  it('says when a driver does not share the position', async () => {
    await openLiveMap((await createStartedTrip({ positionShared: false })).administrator);

    expect(await screen.findByText('Position not shared')).toBeVisible();
  });

  it('lists vehicles that are parked at the same point', async () => {
    const { administrator, createVehicle } = await createTestOrganization();
    await createVehicle({ position: NORTH_DEPOT });
    await createVehicle({ position: NORTH_DEPOT });
    await openLiveMap(administrator);

    await tapControl('2 vehicles');
    await tapControl(/TS 2/);

    expect(await findMarker('TS 2 · Available')).toBeVisible();
  });

  it('finds a vehicle by its driver in the list, and shows it on the map', async () => {
    await openLiveMap((await createFleet()).administrator);
    await tapControl('Show as a list');

    await typeInto('Search plate, model or driver', 'marco');
    await waitFor(() => expect(screen.queryByText('Renault Kangoo')).toBeNull());
    await tapControl(/Marco Silva/);

    expect(await screen.findByRole('button', { name: 'Trip' })).toBeVisible();
  });

  it('lists the last positions while offline', async () => {
    const phone = await openLiveMap((await createFleet()).administrator);

    phone.goOffline();

    expect(await screen.findByText(/^Marco Silva · Live · /)).toBeVisible();
    expect(screen.getByText(/^Showing what was loaded/)).toBeVisible();
  });

  it('lists the last positions when the phone has no map', async () => {
    const device = createTestDevice();
    device.map.isAvailable = () => false;

    await openLiveMap((await createFleet()).administrator, device);

    expect(screen.getByText(/^The map couldn’t be loaded/)).toBeVisible();
    expect(screen.getByText('Renault Kangoo')).toBeVisible();
  });

  it('offers Retry when the positions fail to load', async () => {
    const { network } = await launchPhone({ user: (await createFleet()).administrator });
    network.setFault('serverError', { pattern: /vehicles\/positions/ });
    await tapControl('Live map');
    await screen.findByText('Couldn’t load this');

    network.clearFault();
    await tapControl('Retry');

    expect(await findMarker('TS 1 · In use')).toBeVisible();
  });

  it('leads an empty fleet to its first vehicle', async () => {
    await openLiveMap((await createTestOrganization()).administrator);

    await tapControl('Add vehicle');

    expect(await screen.findByLabelText('Plate')).toBeVisible();
  });
});
