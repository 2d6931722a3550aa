import { screen } from '@testing-library/react-native';
import { tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { openReportList } from '../support/reportForm';
import { createReport, editReport } from '../support/reports';

/** Edits one report on both sides while the phone is offline, reconnects, and opens the choice. */
async function openConflict() {
  const { administrator, createUser } = await createTestOrganization();
  const technician = await createUser('Technician');
  const { id } = await createReport(technician, { title: 'Dock sensor', body: 'Realigned the sensor' });
  const phone = await openReportList(technician);
  phone.goOffline();
  await tapControl(/Dock sensor/);
  await tapControl('Edit');
  await typeInto('Work done', 'Realigned the sensor and its cable');
  await tapControl('Save report');
  await screen.findByText('Pending');
  await editReport(administrator, id, { body: 'Realigned the sensor twice' });

  phone.goOnline();
  await screen.findByText('Conflict');
  await tapControl('Choose a copy');
  return { getServerBody: async () => (await technician.api.get(`/reports/${id}`)).body };
}

describe('9. Sync conflict', () => {
  it('marks the report as a conflict and offers both copies', async () => {
    await openConflict();

    expect(await screen.findByText('1 field differs')).toBeVisible();
    expect(screen.getByText('and its cable')).toBeVisible();
    expect(screen.getByText('twice')).toBeVisible();
  });

  it("keeps the phone's copy", async () => {
    const { getServerBody } = await openConflict();

    await tapControl('Keep phone copy');

    await screen.findByText('Synced');
    expect(await getServerBody()).toBe('Realigned the sensor and its cable');
  });

  it("keeps the server's copy", async () => {
    const { getServerBody } = await openConflict();

    await tapControl(/On the server/, 'radio');
    await tapControl('Keep server copy');

    await screen.findByText('Synced');
    expect(screen.getByText(await getServerBody())).toHaveTextContent('Realigned the sensor twice');
  });
});
