const DISPATCHERS = ['reservations.assign'];

export const SCHEDULE_CASES = {
  getSchedule: {
    access: DISPATCHERS,
    buildRequest: () => ({ query: { date: '2027-01-12' } }),
  },
  moveReservation: {
    access: DISPATCHERS,
    buildRequest: ({ reservation, vehicle, driver }) => ({
      params: { id: reservation.id },
      body: { version: reservation.version, vehicleId: vehicle.id, driverId: driver.id },
    }),
  },
};
