import { LIMITS } from '@redlane/common/api/generated/constants';
import { MAX_SYNCED_CHARACTERS } from '../../src/sync/reports/reportRepository';
import { buildReportInput, createReport } from '../support/reports';
import { launchReportPhone } from './reportPhone';

const LONGEST_BODY = 'é'.repeat(LIMITS.maxReportBodyLength);

function getStorageKey({ author }, reportId) {
  return `user:${author.id}:report:${reportId}`;
}

async function saveLongestReports(phone, reportCount) {
  for (let index = 0; index < reportCount; index += 1) await phone.saveReport({ body: LONGEST_BODY });
}

describe("the report queue's storage", () => {
  it("holds 50 reports of the greatest length within Android's limits", async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    await saveLongestReports(phone, 50);

    await phone.restart();

    expect(phone.getQueue().store.getState()).toMatchObject({ queuedCount: 50, unreadableCount: 0 });
  });

  it('keeps a bounded number of synced reports', async () => {
    const phone = await launchReportPhone();

    await saveLongestReports(phone, 15);
    await phone.restart();

    const { entries } = phone.getQueue().store.getState();
    expect(Object.keys(entries)).toHaveLength(9);
    expect(JSON.stringify(entries).length).toBeLessThan(MAX_SYNCED_CHARACTERS);
  });

  it('rejects a save that it cannot write, and keeps the earlier one', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const id = await phone.saveReport({ title: 'First' });
    phone.device.storage.setFull(true);

    await expect(phone.saveReport({ id, title: 'Second' })).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(phone.getReport(id).title).toBe('First');
    expect(phone.getQueue().store.getState().hasStorageError).toBe(true);
  });

  it('sends nothing that it could not mark as sent', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    await phone.saveReport();
    phone.device.storage.setFull(true);

    await phone.reconnect();

    expect(phone.listWrites()).toEqual([]);
  });

  it('hides unsent work from the next user, and sends it when its author returns', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const id = await phone.saveReport({ photoCount: 1 });
    await phone.getRuntime().session.signOut();
    await phone.reconnect();
    await phone.signIn(phone.administrator);
    expect(phone.getQueue().store.getState().entries).toEqual({});
    await phone.getRuntime().session.signOut();

    await phone.signIn();

    expect(phone.getReport(id).syncState).toBe('synced');
  });

  it('clears downloaded photos at sign-out, and not at a restart', async () => {
    const phone = await launchReportPhone();
    await phone.restart();

    await phone.getRuntime().session.signOut();

    expect(phone.device.clearDownloads).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['truncated', '{"formatVersion":1,"val'],
  ['of a later format', '{"formatVersion":2,"value":{}}'],
])('an entry that is %s', (_, storedText) => {
  it('is counted and keeps its photo, while the others sync', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const unreadableId = await phone.saveReport({ photoCount: 1 });
    const id = await phone.saveReport();
    await phone.device.storage.setItem(getStorageKey(phone, unreadableId), storedText);

    await phone.restart();
    await phone.reconnect();

    expect(phone.getReport(id).syncState).toBe('synced');
    expect(phone.getQueue().store.getState().unreadableCount).toBe(1);
    expect(phone.device.files.listPaths()).toHaveLength(1);
  });

  it('is not overwritten by a new edit of the same report', async () => {
    const phone = await launchReportPhone();
    const report = await createReport(phone.author);
    await phone.device.storage.setItem(getStorageKey(phone, report.id), storedText);
    await phone.restart();

    await phone.getQueue().saveDraft(report.id, buildReportInput({}, report));

    expect(await phone.device.storage.getItem(getStorageKey(phone, report.id))).toBe(storedText);
  });
});
