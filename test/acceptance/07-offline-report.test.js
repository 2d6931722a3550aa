import { screen } from '@testing-library/react-native';
import { tapControl } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { openReportList, startReport, takePhoto } from '../support/reportForm';

describe('7. Offline report', () => {
  it('keeps an offline report with 2 photos pending, then syncs it for the supervisor', async () => {
    const { createUser } = await createTestOrganization();
    const supervisor = await createUser('Supervisor');
    const phone = await openReportList(await createUser('Technician'));
    phone.goOffline();

    await startReport('Cooling pump seal replaced');
    await takePhoto(1);
    await takePhoto(2);
    await tapControl('Save report');
    expect(await screen.findByText('Pending')).toBeVisible();
    expect(screen.getByText('1 report will sync when you reconnect.')).toBeVisible();

    phone.goOnline();
    expect(await screen.findByText('Synced')).toBeVisible();

    await openReportList(supervisor);
    await tapControl(/Cooling pump seal replaced/);
    expect(await screen.findAllByTestId('photo-image')).toHaveLength(2);
  });
});
