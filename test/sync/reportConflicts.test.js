import { buildReportInput, editReport } from '../support/reports';
import { launchReportPhone } from './reportPhone';

async function createConflict(values) {
  const phone = await launchReportPhone();
  const id = await phone.saveReport({ title: 'First' });
  await editReport(phone.administrator, id, { title: 'Outside' });
  await phone.saveReport({ id, title: 'Phone', ...values });
  return { phone, id };
}

describe('a conflict', () => {
  it('keeps both copies across a restart', async () => {
    const { phone, id } = await createConflict();

    await phone.restart();

    expect(phone.getReport(id)).toMatchObject({ syncState: 'conflict', title: 'Phone' });
    expect(phone.getEntry(id).serverReport.title).toBe('Outside');
  });

  it("ends with the phone's copy and its photos on the server", async () => {
    const { phone, id } = await createConflict({ photoCount: 1 });

    await phone.getQueue().keepPhoneCopy(id);
    await phone.runSync();

    expect(await phone.author.api.get(`/reports/${id}`)).toMatchObject({
      title: 'Phone',
      photos: [{ isUploaded: true }],
    });
  });

  it('does not arise when the report syncs while its form is open', async () => {
    const phone = await launchReportPhone();
    const id = await phone.saveReport({ title: 'First' });
    const baseReport = phone.getEntry(id).serverReport;
    await phone.saveReport({ id, title: 'Second' });

    await phone.getQueue().saveReport(id, buildReportInput({ title: 'Third' }, baseReport));
    await phone.runSync();

    expect(phone.getReport(id)).toMatchObject({ version: 3, syncState: 'synced' });
  });

  it('can conflict again', async () => {
    const { phone, id } = await createConflict();
    await editReport(phone.administrator, id, { title: 'Outside again' });

    await phone.getQueue().keepPhoneCopy(id);
    await phone.runSync();

    expect(phone.getEntry(id)).toMatchObject({ hasConflict: true, serverReport: { title: 'Outside again' } });
  });

  it("keeps a pending upload when the server's copy wins", async () => {
    const phone = await launchReportPhone();
    phone.network.setFault('serverError', { pattern: /photos/ });
    const id = await phone.saveReport({ photoCount: 1 });
    await editReport(phone.administrator, id, { title: 'Outside' });
    await phone.saveReport({ id, title: 'Phone', photoIds: [] });

    await phone.getQueue().keepServerCopy(id);
    await phone.reconnect();

    expect(phone.getReport(id)).toMatchObject({ title: 'Outside', photos: [{ isUploaded: true }] });
  });
});
