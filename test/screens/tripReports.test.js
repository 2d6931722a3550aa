import { screen } from '@testing-library/react-native';
import { createAssignedTrip } from '../support/assignedTrip';
import { tapControl, typeInto } from '../support/gestures';
import { launchPhone } from '../support/phone';

async function openTripReportOffline() {
  const { driver, fetchVehicle } = await createAssignedTrip();
  const phone = await launchPhone({ user: driver });
  await tapControl('Reservations');
  await tapControl(/Gare de Lyon/);
  await screen.findByRole('button', { name: 'Add report' });
  phone.goOffline();

  await tapControl('Add report');
  return { fetchVehicle };
}

it("prefills the mileage of a trip's report offline", async () => {
  const { fetchVehicle } = await openTripReportOffline();

  const { mileageKm } = await fetchVehicle();

  expect(await screen.findByLabelText('Mileage at start')).toHaveDisplayValue(String(mileageKm));
});

it('lists a report written offline under its trip', async () => {
  await openTripReportOffline();
  await typeInto('Title', 'Scratched door');

  await tapControl('Save report');

  expect(await screen.findByRole('button', { name: /Scratched door.*Pending/ })).toBeVisible();
});

it("lists a trip's unsent Start on the Sync screen", async () => {
  const { driver } = await createAssignedTrip();
  const phone = await launchPhone({ user: driver });
  phone.network.setFault('serverError', { pattern: /^(PUT|POST)/ });
  await tapControl('Start trip');
  await screen.findByRole('button', { name: 'End trip' });

  await tapControl('Back');
  await tapControl('Write a report');
  await typeInto('Title', 'Leak');
  await tapControl('Save report');
  await tapControl('Pending reports');

  expect(await screen.findByText(/^Start of R-\d+$/)).toBeVisible();
});
