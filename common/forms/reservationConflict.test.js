import { getReservationFormValues } from '../schemas/reservations';
import { mergeReservationEdits } from './reservationConflict';

const BASE_RESERVATION = {
  status: 'requested',
  vehicleId: null,
  pickupAddress: 'Gare de Lyon',
  pickupLat: 48.84,
  pickupLng: 2.37,
  passengers: 2,
  notes: '',
};

function mergeChanges({ ownChanges, otherChanges }) {
  return mergeReservationEdits({
    baseReservation: BASE_RESERVATION,
    currentReservation: { ...BASE_RESERVATION, ...otherChanges },
    typedValues: { ...getReservationFormValues(BASE_RESERVATION), ...ownChanges },
  });
}

describe('mergeReservationEdits', () => {
  it('combines changes to different fields', () => {
    expect(mergeChanges({ ownChanges: { notes: 'Mine' }, otherChanges: { passengers: 5 } })).toMatchObject({
      values: { notes: 'Mine', passengers: 5 },
      changes: [{ name: 'passengers', isContested: false }],
    });
  });

  it('keeps the typed value of a field that both changed, and marks it', () => {
    expect(mergeChanges({ ownChanges: { notes: 'Mine' }, otherChanges: { notes: 'Theirs' } })).toMatchObject({
      values: { notes: 'Mine' },
      changes: [{ name: 'notes', isContested: true }],
    });
  });

  it('does not mark a field that both changed alike', () => {
    const { changes } = mergeChanges({ ownChanges: { passengers: 5 }, otherChanges: { passengers: 5 } });

    expect(changes).toEqual([{ name: 'passengers', isContested: false }]);
  });

  it('takes an address whose pin alone has moved', () => {
    expect(mergeChanges({ otherChanges: { pickupLat: 48.85 } }).values.pickup.lat).toBe(48.85);
  });

  it('reports an assignment, which is no field of the form', () => {
    const { changes } = mergeChanges({ otherChanges: { status: 'assigned', vehicleId: 'vehicle-1' } });

    expect(changes.map((change) => change.name)).toEqual(['status', 'vehicleId']);
  });
});
