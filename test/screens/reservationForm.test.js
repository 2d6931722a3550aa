import { fireEvent, screen } from '@testing-library/react-native';
import { createDispatchOrganization, listReservations } from '../support/dispatchOrganization';
import { pickTime, selectOption, tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { createReservation, DESTINATION, PICKUP } from '../support/reservations';
import {
  openFilledReservationForm,
  openReservationDetail,
  openReservationList,
} from '../support/reservationScreens';

const CREATE_REQUEST = /^POST \/api\/reservations$/;

/** Its client has both stops as saved addresses, and its organization has no vehicle. */
async function createClientRequester() {
  const { administrator, createUser } = await createTestOrganization({ mode: 'b2b' });
  const client = await administrator.api.post('/clients', { name: 'Andina Labs' });
  for (const stop of [PICKUP, DESTINATION]) {
    await administrator.api.post('/saved-addresses', { name: stop.address, ...stop, clientId: client.id });
  }
  return createUser('Requester', { clientId: client.id });
}

async function submitAndWaitForDetail(submitLabel = 'Create reservation') {
  await tapControl(submitLabel);
  await screen.findByText(/^Requested by/);
}

/** Submits a new reservation that the server stores, but whose response never arrives. */
async function submitWithLostResponse(dispatcher) {
  const { network } = await openFilledReservationForm(dispatcher);
  network.setFault('loseResponse', { pattern: CREATE_REQUEST, count: 1 });
  await tapControl('Create reservation');
  await screen.findByText(/The server can’t be reached/);
}

/** Types a note into an edit, while another person changes the passengers, and submits it. */
async function submitConflictingEdit() {
  const { dispatcher, administrator } = await createDispatchOrganization();
  const { id, version } = await createReservation(dispatcher, { assignMode: 'manual' });
  await openReservationList(dispatcher);
  await tapControl('Edit');
  await typeInto('Notes', 'Two suitcases');
  await administrator.api.patch(`/reservations/${id}`, { version, passengers: 5 });
  await tapControl('Save changes');
  await screen.findByText('Someone else changed this reservation');
  return dispatcher;
}

describe('the reservation form', () => {
  it("suggests the end from the estimate, in the organization's time zone", async () => {
    const { dispatcher } = await createDispatchOrganization();
    await openFilledReservationForm(dispatcher);

    await pickTime('Start', '2040-05-31T22:30:00Z');

    expect(await screen.findByText('00:30')).toBeVisible();
    expect(await screen.findByText('01:00')).toBeVisible();
  });

  it('keeps a chosen duration when the route and the start change', async () => {
    const { dispatcher } = await createDispatchOrganization();
    await openFilledReservationForm(dispatcher);
    await pickTime('Start', '2040-06-01T08:00:00Z');
    await pickTime('End', '2040-06-01T11:00:00Z');

    await tapControl('Swap pickup and destination');
    await screen.findByText(/Travel estimate/);
    await pickTime('Start', '2040-06-01T09:00:00Z');
    await submitAndWaitForDetail();

    expect(await listReservations(dispatcher)).toMatchObject([
      { pickupAddress: DESTINATION.address, destAddress: PICKUP.address, endAt: '2040-06-01T12:00:00.000Z' },
    ]);
  });

  it("books for a client's user under that client", async () => {
    const { dispatcher, administrator, createUser } = await createDispatchOrganization({ mode: 'b2b' });
    const client = await administrator.api.post('/clients', { name: 'Andina Labs' });
    const requester = await createUser('Requester', { displayName: 'Clara Weiss', clientId: client.id });
    await openFilledReservationForm(dispatcher);

    await selectOption('Booked for', /Clara Weiss/);
    await screen.findByText('Set by the requester');
    await submitAndWaitForDetail();

    expect(await listReservations(dispatcher)).toMatchObject([
      { requesterId: requester.id, clientId: client.id },
    ]);
  });

  it('sends one request for a double tap', async () => {
    const { dispatcher } = await createDispatchOrganization();
    const { network } = await openFilledReservationForm(dispatcher);
    const submitButton = screen.getByRole('button', { name: 'Create reservation' });

    await fireEvent.press(submitButton);
    await fireEvent.press(submitButton);
    await screen.findByText(/^Requested by/);

    expect(network.requestLines.filter((line) => CREATE_REQUEST.test(line))).toHaveLength(1);
  });

  it('books once when it is retried after a lost response', async () => {
    const { dispatcher } = await createDispatchOrganization();
    await submitWithLostResponse(dispatcher);

    await submitAndWaitForDetail('Retry');

    expect(await listReservations(dispatcher)).toHaveLength(1);
  });

  it('books once, with the new value, when a value changes after a lost response', async () => {
    const { dispatcher } = await createDispatchOrganization();
    await submitWithLostResponse(dispatcher);

    await tapControl('Increase Passengers');
    await submitAndWaitForDetail();

    expect(await listReservations(dispatcher)).toMatchObject([{ passengers: 2 }]);
  });

  it('keeps the typed text after a version conflict, and names the other change', async () => {
    await submitConflictingEdit();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two suitcases');
    expect(screen.getByText(/Passengers changed to “5”/)).toBeVisible();
  });

  it("saves both people's changes after a version conflict", async () => {
    const dispatcher = await submitConflictingEdit();

    await submitAndWaitForDetail('Save changes');

    expect(await listReservations(dispatcher)).toMatchObject([{ notes: 'Two suitcases', passengers: 5 }]);
  });

  it('books a past trip again in five taps from Home', async () => {
    const { dispatcher } = await createDispatchOrganization();
    const { id, version } = await createReservation(dispatcher, { passengers: 4 });
    await dispatcher.api.post(`/reservations/${id}/cancel`, { version, reason: 'Postponed' });

    await openReservationList(dispatcher);
    await tapControl('Cancelled');
    await tapControl(/R-1001/);
    await tapControl('Book again');
    await tapControl('Create reservation');

    await screen.findByText('R-1002 created');
    expect((await listReservations(dispatcher))[0]).toMatchObject({
      number: 1002,
      destAddress: DESTINATION.address,
      passengers: 4,
    });
  });

  it('books again without the client once the organization is internal', async () => {
    const { dispatcher, administrator, organization } = await createDispatchOrganization({ mode: 'b2b' });
    const client = await administrator.api.post('/clients', { name: 'Andina Labs' });
    const reservation = await createReservation(dispatcher, { clientId: client.id });
    await administrator.api.patch(`/clients/${client.id}`, { active: false });
    await administrator.api.patch(`/orgs/${organization.id}`, { mode: 'internal' });
    await openReservationDetail(dispatcher, reservation);

    await tapControl('More actions');
    await tapControl(/^Book again/);
    await tapControl('Create reservation');

    await screen.findByText('R-1002 created');
    expect((await listReservations(dispatcher))[0]).toMatchObject({ number: 1002, clientId: null });
  });
});

describe("A client's user", () => {
  it('is offered no assignment mode', async () => {
    await openFilledReservationForm(await createClientRequester());

    expect(screen.queryByText('Assignment')).toBeNull();
  });

  it('waits for a dispatcher when no vehicle is free', async () => {
    await openFilledReservationForm(await createClientRequester());

    await submitAndWaitForDetail();

    expect(screen.getByText('Waiting for a dispatcher to assign a vehicle.')).toBeVisible();
    expect(screen.queryByText('No vehicle free')).toBeNull();
  });
});
