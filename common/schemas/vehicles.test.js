import { createTranslator } from '../locales/translator';
import { createVehicleFormSchema, getVehicleChanges, getVehicleFormValues } from './vehicles';

const VEHICLE = {
  plate: 'AB-123-CD',
  make: 'Renault',
  model: 'Trafic',
  year: 2024,
  fuel: 'diesel',
  seats: 9,
  mileageKm: 20_000,
  nextServiceDate: '2027-03-01',
  insuranceExpiry: null,
  status: 'in_use',
  baseStatus: 'available',
  lastLat: 48.85,
  lastLng: 2.35,
};

function getChangesAfterInput(input) {
  const values = createVehicleFormSchema(createTranslator('en')).parse({
    ...getVehicleFormValues(VEHICLE),
    ...input,
  });
  return getVehicleChanges(VEHICLE, values);
}

describe('getVehicleChanges', () => {
  it('is empty for an untouched form', () => {
    expect(getChangesAfterInput({})).toStrictEqual({});
  });

  it('ignores another spelling of the same mileage', () => {
    expect(getChangesAfterInput({ mileageKm: '20 000' })).toStrictEqual({});
  });

  it('holds null for a cleared date', () => {
    expect(getChangesAfterInput({ nextServiceDate: null })).toStrictEqual({ nextServiceDate: null });
  });

  it('holds both coordinates when only one differs', () => {
    expect(getChangesAfterInput({ parkedAt: { lat: 48.85, lng: 2.4 } })).toStrictEqual({
      lastLat: 48.85,
      lastLng: 2.4,
    });
  });
});
