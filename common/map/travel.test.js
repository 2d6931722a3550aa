import { estimateProgress } from './travel';

const RESERVATION = { pickupLat: 48.8, pickupLng: 2.35, destLat: 48.9, destLng: 2.35, pickupReachedAt: null };
const OPTIONS = { averageSpeedKmh: 30, now: Date.parse('2027-01-12T08:00:00Z') };
const POSITION = { lat: 48.825, lng: 2.35 };

describe('estimateProgress', () => {
  it('leads to the pickup until it is reached', () => {
    expect(estimateProgress(RESERVATION, POSITION, OPTIONS)).toMatchObject({
      nextStop: 'pickup',
      remainingKm: expect.closeTo(3.61),
      fractionDone: 0,
    });
  });

  it('leads to the destination afterwards', () => {
    const reservation = { ...RESERVATION, pickupReachedAt: '2027-01-12T07:55:00Z' };

    expect(estimateProgress(reservation, POSITION, OPTIONS)).toMatchObject({
      nextStop: 'destination',
      estimatedArrivalAt: expect.stringContaining('T08:21'),
      fractionDone: expect.closeTo(0.25),
    });
  });
});
