import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { selectOption, tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { openReportList, startReport, takePhoto } from '../support/reportForm';
import { createReport } from '../support/reports';
import { createReservation } from '../support/reservations';

async function openEmptyList() {
  const { administrator } = await createTestOrganization();
  return { administrator, ...(await openReportList(administrator)) };
}

async function openListWithTrip() {
  const { administrator, createUser, createVehicle } = await createTestOrganization();
  await createVehicle({ mileageKm: 48_212 });
  const driver = await createUser('Driver');
  const reservation = await createReservation(administrator, { startsInMinutes: 10 });
  return {
    driver,
    reservation,
    optionName: new RegExp(`R-${reservation.number}`),
    ...(await openReportList(driver)),
  };
}

async function listStoredReports({ storage }) {
  const keys = (await storage.getAllKeys()).filter((key) => key.includes(':report:'));
  return Promise.all(keys.map(storage.getItem));
}

describe("the report form's draft", () => {
  it('survives a restart with its photo', async () => {
    const phone = await openEmptyList();
    await startReport('Leak');
    await takePhoto(1);
    await screen.findByText('Saved on this phone');

    await phone.restart();
    await tapControl('Reports');
    await tapControl(/Leak/);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Leak');
    expect(screen.getByText('1/10')).toBeVisible();
  });

  it('is stored at once when the app goes to the background', async () => {
    const { device } = await openEmptyList();
    const setItem = jest.spyOn(device.storage, 'setItem');
    await startReport('Leak');

    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
    await new Promise(setImmediate);

    expect(setItem).toHaveBeenCalledWith(
      expect.stringContaining(':report:'),
      expect.stringContaining('Leak'),
    );
  });

  it('does not exist after an untouched form and a cancelled camera', async () => {
    const { device } = await openEmptyList();
    device.photoPicker.takePhoto.mockResolvedValue([]);
    await tapControl('New report');
    await tapControl('Take photo');
    await waitFor(() => expect(device.photoPicker.takePhoto).toHaveBeenCalled());

    await tapControl('Close');

    await screen.findByText('No reports yet');
    expect(await listStoredReports(device)).toEqual([]);
  });

  it('can be deleted', async () => {
    const { device } = await openEmptyList();
    await startReport('Leak');

    await tapControl('Delete draft');

    await screen.findByText('No reports yet');
    expect(await listStoredReports(device)).toEqual([]);
  });

  it('is kept beside a saved report, and can be continued', async () => {
    const { administrator } = await createTestOrganization();
    await createReport(administrator, { title: 'Leak' });
    await openReportList(administrator);
    await tapControl(/Leak/);
    await tapControl('Edit');
    await typeInto('Title', 'Leak in hall B');
    await tapControl('Close');

    await tapControl('Continue');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Leak in hall B');
  });

  it('says when it cannot be stored, and asks before leaving', async () => {
    const { device } = await openEmptyList();
    device.storage.setFull(true);
    device.dialogs.requestConfirmation.mockResolvedValue(false);
    await startReport('Leak');
    await screen.findByText(/This phone couldn’t save your work/);

    await tapControl('Close');

    await waitFor(() => expect(device.dialogs.requestConfirmation).toHaveBeenCalled());
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leak');
  });
});

describe("the report form's photos", () => {
  it('are optional when the camera is denied', async () => {
    const { device } = await openEmptyList();
    device.photoPicker.takePhoto.mockRejectedValue({ code: 'camera_denied' });
    await startReport('Leak');
    await tapControl('Take photo');
    await screen.findByText(/Redlane can’t use the camera/);

    await tapControl('Save report');

    expect(await screen.findByText('Synced')).toBeVisible();
  });

  it('stop at 10, until one is removed', async () => {
    await openEmptyList();
    await startReport('Leak');
    await takePhoto(1);
    await tapControl('From library');
    await screen.findByText('10/10');
    expect(screen.queryByText('Take photo')).toBeNull();

    await tapControl('Remove photo 3');

    expect(await screen.findByText('Take photo')).toBeVisible();
  });
});

describe("the report form's reservation", () => {
  it("prefills the vehicle's mileage for its driver", async () => {
    const { optionName } = await openListWithTrip();
    await startReport('Trip');

    await selectOption('Reservation', optionName);

    await waitFor(() => expect(screen.getByLabelText('Mileage at start')).toHaveDisplayValue('48212'));
  });

  it('can be picked offline', async () => {
    const { driver, reservation, optionName, goOffline, goOnline } = await openListWithTrip();
    await startReport('Trip');
    await tapControl('Reservation');
    await screen.findByRole('radio', { name: optionName });
    goOffline();
    await typeInto('Search', 'eiffel');
    await waitFor(() => expect(screen.queryByRole('radio', { name: 'None' })).toBeNull());

    await tapControl(optionName, 'radio');
    await tapControl('Save report');
    goOnline();

    await screen.findByText('Synced');
    expect((await driver.api.get('/reports')).items).toMatchObject([{ reservationId: reservation.id }]);
  });
});
