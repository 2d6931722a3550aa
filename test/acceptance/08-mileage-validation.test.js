import { screen } from '@testing-library/react-native';
import { tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { openReportList, startReport } from '../support/reportForm';

describe('8. Mileage validation', () => {
  it('blocks an end mileage below the start mileage', async () => {
    const { createUser } = await createTestOrganization();
    const technician = await createUser('Technician');
    await openReportList(technician);
    await startReport('Site visit');
    await typeInto('Mileage at start', '5000');
    await typeInto('Mileage at end', '4900');

    await tapControl('Save report');

    expect(await screen.findByText('Can’t be lower than the mileage at start')).toBeVisible();
    await tapControl('Close');
    expect(await screen.findByText('Local')).toBeVisible();
    expect((await technician.api.get('/reports')).items).toEqual([]);
  });
});
