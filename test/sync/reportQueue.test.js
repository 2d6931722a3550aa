import { randomUUID } from 'node:crypto';
import { buildReportInput, listReportVersions } from '../support/reports';
import { launchReportPhone } from './reportPhone';

const REPORT_WRITE = /^PUT/;

async function listTitles({ author }, reportId) {
  return (await listReportVersions(author, reportId)).map(({ title }) => title);
}

async function setAuthorPrivileges({ administrator, author }, privileges) {
  await administrator.api.patch(`/profiles/${author.profileId}`, { privileges });
}

describe('a request without an answer', () => {
  it('is synced once after a lost response', async () => {
    const phone = await launchReportPhone();
    phone.network.setFault('loseResponse', { pattern: REPORT_WRITE });
    const id = await phone.saveReport({ title: 'First' });

    await phone.reconnect();

    expect(phone.getReport(id).syncState).toBe('synced');
    expect(await listTitles(phone, id)).toEqual(['First']);
  });

  it('is repeated before a later edit, also after a restart', async () => {
    const phone = await launchReportPhone();
    phone.network.setFault('loseResponse', { pattern: REPORT_WRITE });
    const id = await phone.saveReport({ title: 'First' });
    await phone.saveReport({ id, title: 'Second' });

    await phone.restart();
    await phone.reconnect();

    expect(phone.getReport(id).syncState).toBe('synced');
    expect(await listTitles(phone, id)).toEqual(['First', 'Second']);
  });

  it('stays pending behind a captive portal', async () => {
    const phone = await launchReportPhone();
    phone.network.setFault('captivePortal');

    const id = await phone.saveReport();

    expect(phone.getReport(id)).toMatchObject({ syncState: 'pending', syncError: null });
  });

  it.each([408, 429, 500, 503])('is retried after status %i', async (status) => {
    const phone = await launchReportPhone();
    phone.network.setFault('serverError', { pattern: REPORT_WRITE, status });
    const id = await phone.saveReport();
    expect(phone.getReport(id)).toMatchObject({ syncState: 'pending', syncError: null });

    await phone.reconnect();

    expect(phone.getReport(id).syncState).toBe('synced');
  });

  it('does not starve the other reports while it keeps getting 500', async () => {
    const phone = await launchReportPhone();
    const failingId = randomUUID();
    phone.network.setFault('serverError', { pattern: new RegExp(failingId) });
    await phone.saveReport({ id: failingId });

    const id = await phone.saveReport({ photoCount: 1 });

    expect([failingId, id].map((reportId) => phone.getReport(reportId).syncState)).toEqual([
      'pending',
      'synced',
    ]);
  });
});

describe('what is sent', () => {
  it('is one version for several offline edits', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const id = await phone.saveReport({ title: 'First' });
    await phone.saveReport({ id, title: 'Second' });

    await phone.reconnect();

    expect(await listTitles(phone, id)).toEqual(['Second']);
  });

  it('never includes the draft of a saved report', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const id = await phone.saveReport({ title: 'Saved' });
    await phone.getQueue().saveDraft(id, buildReportInput({ title: 'Draft' }));

    await phone.reconnect();

    expect(await listTitles(phone, id)).toEqual(['Saved']);
    expect(phone.getReport(id)).toMatchObject({ syncState: 'local', hasDraft: true });
  });
});

describe('a refused report', () => {
  it('keeps its reason and blocks no other', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const ids = [
      await phone.saveReport(),
      await phone.saveReport({ reservationId: randomUUID() }),
      await phone.saveReport(),
    ];

    await phone.reconnect();

    expect(ids.map(phone.getReport)).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'pending', syncError: { fieldErrors: { reservationId: 'reservation_not_linkable' } } },
      { syncState: 'synced' },
    ]);
  });

  it('syncs once it is corrected', async () => {
    const phone = await launchReportPhone();
    const id = await phone.saveReport({ reservationId: randomUUID() });

    await phone.saveReport({ id, reservationId: null });

    expect(phone.getReport(id)).toMatchObject({ syncState: 'synced', syncError: null });
  });

  it('is not sent again after a 403 until the user asks', async () => {
    const phone = await launchReportPhone();
    await setAuthorPrivileges(phone, []);
    const id = await phone.saveReport();
    await phone.runSync();
    expect(phone.listWrites()).toHaveLength(1);

    await phone.getQueue().retryReport(id);
    await phone.runSync();

    expect(phone.listWrites()).toHaveLength(2);
  });

  it('syncs without a false conflict when its author regains the privilege', async () => {
    const phone = await launchReportPhone();
    phone.network.setFault('loseResponse', { pattern: REPORT_WRITE });
    const id = await phone.saveReport({ title: 'First' });
    await setAuthorPrivileges(phone, []);
    await phone.reconnect();
    await phone.saveReport({ id, title: 'Second' });
    expect(phone.getReport(id).syncError.status).toBe(403);

    await setAuthorPrivileges(phone, ['reports.write']);
    await phone.reconnect();
    await phone.runSync();

    expect(await listTitles(phone, id)).toEqual(['First', 'Second']);
  });
});

it('delivers 40 offline reports with photos once, after two restarts and an expired token', async () => {
  const phone = await launchReportPhone();
  const ids = [];
  phone.goOffline();
  for (let index = 0; index < 40; index += 1) {
    if (index === 15 || index === 30) await phone.restart();
    ids.push(await phone.saveReport({ title: `Report ${index}`, photoCount: 2 }));
  }
  await phone.author.api.post('/auth/sign-out', undefined, { token: phone.token });
  await phone.reconnect();
  expect(phone.getRuntime().sessionStore.getState().token).toBeNull();

  await phone.signIn();

  const { items } = await phone.author.api.get('/reports');
  expect(items.map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(items.filter(({ version, syncState }) => version !== 1 || syncState !== 'synced')).toEqual([]);
  expect(items.flatMap(({ photos }) => photos)).toHaveLength(80);
  expect(phone.device.files.listPaths()).toEqual([]);
});
