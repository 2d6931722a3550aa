import { screen } from '@testing-library/react-native';
import { createMapAdapters } from '../../../test/support/device/map';
import { renderWithMap } from '../../../test/support/renderWithMap';
import { DESTINATION, PICKUP } from '../../../test/support/reservations';
import { createStartedTrip } from '../../../test/support/startedTrip';
import { ReservationMap } from './ReservationMap';

const TRACK = [
  { lat: PICKUP.lat, lng: PICKUP.lng },
  { lat: 48.8445, lng: 2.371 },
  { lat: 48.845, lng: 2.368 },
];

async function renderAsRequester({ requester, reservationId }, { map, ...props } = {}) {
  const reservation = await requester.api.get(`/reservations/${reservationId}`);
  await renderWithMap(<ReservationMap reservation={reservation} {...props} />, { api: requester.api, map });
}

async function createMovingTrip() {
  const trip = await createStartedTrip();
  await trip.sendPings(TRACK);
  return trip;
}

describe('ReservationMap', () => {
  it('shows a requester the track, the vehicle and the leg to the destination', async () => {
    await renderAsRequester(await createMovingTrip());

    expect((await screen.findByTestId('map-solid-line')).props.points).toMatchObject(TRACK);
    expect(screen.getByRole('img', { name: 'TS 1 · In use' }).props.point).toEqual(TRACK.at(-1));
    expect(screen.getByTestId('map-dashed-line').props.points.at(-1).lat).toBe(DESTINATION.lat);
    expect(screen.getByText(/^Live · /)).toBeVisible();
  });

  it('says when the position is not shared', async () => {
    await renderAsRequester(await createStartedTrip({ positionShared: false }));

    expect(screen.getByText('Position not shared')).toBeVisible();
    expect(screen.queryByRole('img', { name: /TS 1/ })).toBeNull();
  });

  it('shows the whole track of a completed trip, without the vehicle', async () => {
    const trip = await createMovingTrip();
    await trip.driver.api.post(`/reservations/${trip.reservationId}/complete`, {});

    await renderAsRequester(trip);

    expect((await screen.findByTestId('map-solid-line')).props.points).toMatchObject(TRACK);
    expect(screen.queryByRole('img', { name: /TS 1/ })).toBeNull();
  });

  it('places the vehicle at a fix that is not sent yet', async () => {
    const point = { lat: 48.846, lng: 2.365 };
    const localTrackPoints = [{ ...point, recordedAt: new Date(Date.now() + 60_000).toISOString() }];

    await renderAsRequester(await createMovingTrip(), { localTrackPoints, isDriverView: true });

    expect(screen.getByRole('img', { name: 'TS 1 · In use' }).props.point).toEqual(point);
  });

  it("keeps the position's age when the map is unavailable", async () => {
    const map = { ...createMapAdapters().map, isAvailable: () => false };

    await renderAsRequester(await createMovingTrip(), { map });

    expect(screen.getByText('Map unavailable')).toBeVisible();
    expect(screen.getByText(/^Live · /)).toBeVisible();
  });
});
