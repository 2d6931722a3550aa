import { screen } from '@testing-library/react-native';
import { createTestOrganization } from '../support/organization';
import { createReservation } from '../support/reservations';
import { openReservationList } from '../support/reservationScreens';

async function createClientUser({ administrator, createUser }, profileName, clientName) {
  const client = await administrator.api.post('/clients', { name: clientName });
  const user = await createUser(profileName, { clientId: client.id });
  await createReservation(administrator, { requesterId: user.id, destAddress: `Office of ${clientName}` });
  return user;
}

describe('10. Client isolation', () => {
  it.each(['Requester', 'Supervisor'])("shows X's %s none of Y's reservations", async (profileName) => {
    const organization = await createTestOrganization({ mode: 'b2b' });
    const userOfX = await createClientUser(organization, profileName, 'Client X');
    await createClientUser(organization, profileName, 'Client Y');

    await openReservationList(userOfX);

    expect(await screen.findByText('Office of Client X')).toBeVisible();
    expect(screen.queryByText(/Client Y/)).toBeNull();
  });
});
