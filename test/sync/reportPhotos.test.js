import { randomUUID } from 'node:crypto';
import { TEST_JPEG } from '../support/device/photos';
import { buildReportInput } from '../support/reports';
import { launchReportPhone } from './reportPhone';

async function saveReportWithMissingPhoto() {
  const phone = await launchReportPhone();
  phone.goOffline();
  const id = await phone.saveReport({ photoCount: 2 });
  await phone.device.files.removeFile(phone.device.files.listPaths()[0]);
  await phone.reconnect();
  return { phone, id };
}

describe("a report's photos", () => {
  it("are sent after every report's text", async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    await phone.saveReport({ photoCount: 1 });
    await phone.saveReport({ photoCount: 1 });

    await phone.reconnect();

    expect(phone.listWrites().map((line) => line.includes('/photos/'))).toEqual([false, false, true, true]);
  });

  it('keep the report pending and their files stored until they are acknowledged', async () => {
    const phone = await launchReportPhone();
    phone.network.setFault('loseResponse', { pattern: /photos/ });

    const id = await phone.saveReport({ photoCount: 2 });

    expect(phone.getReport(id)).toMatchObject({ version: 1, syncState: 'pending' });
    expect(phone.device.files.listPaths()).toHaveLength(2);
  });

  it('upload after the system has emptied the cache directory', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const id = await phone.saveReport({ photoCount: 2 });
    phone.device.files.clearCache();

    await phone.restart();
    await phone.reconnect();

    const { photos } = await phone.author.api.get(`/reports/${id}`);
    expect(photos).toMatchObject([{ isUploaded: true }, { isUploaded: true }]);
  });

  it('are deleted with their draft', async () => {
    const phone = await launchReportPhone();
    const id = randomUUID();
    await phone.getQueue().saveDraft(id, buildReportInput({ photoIds: await phone.takePhotos(id, 2) }));

    await phone.getQueue().discardDraft(id);

    expect(phone.device.files.listPaths()).toEqual([]);
  });

  it('stay while only a draft has removed them', async () => {
    const phone = await launchReportPhone();
    phone.goOffline();
    const id = await phone.saveReport({ photoCount: 1 });

    await phone.getQueue().saveDraft(id, buildReportInput({ photoIds: [] }));

    expect(phone.device.files.listPaths()).toHaveLength(1);
  });

  it('are deleted at launch when no report lists them', async () => {
    const phone = await launchReportPhone();
    await phone.takePhotos(randomUUID(), 1);

    await phone.restart();

    expect(phone.device.files.listPaths()).toEqual([]);
  });

  it('return to their draft when Android ended the app behind the camera', async () => {
    const phone = await launchReportPhone();
    const { photoPicker, files } = phone.device;
    const id = randomUUID();
    await phone.getQueue().saveDraft(id, buildReportInput({ title: 'Leak' }));
    await new Promise((resolve) => {
      photoPicker.takePhoto.mockImplementation(() => new Promise(() => resolve()));
      phone.getQueue().importPhotos(id, 'camera', 1);
    });
    photoPicker.getPendingPhotos.mockResolvedValue([files.writeCacheFile('pending.jpg', TEST_JPEG)]);

    await phone.restart();

    expect(phone.getReport(id)).toMatchObject({ title: 'Leak', photoIds: [expect.any(String)] });
    expect(files.listPaths()).toHaveLength(1);
  });
});

describe('a photo that cannot be sent', () => {
  it('is reported and not retried when its file is missing', async () => {
    const { phone, id } = await saveReportWithMissingPhoto();

    expect(phone.getReport(id)).toMatchObject({
      syncState: 'pending',
      syncError: { code: 'photo_file_missing' },
      photos: [{ isUploaded: false }, { isUploaded: true }],
    });
    expect(phone.getQueue().store.getState().queuedCount).toBe(0);
  });

  it('lets the report sync once it is removed', async () => {
    const { phone, id } = await saveReportWithMissingPhoto();

    await phone.saveReport({ id, photoIds: phone.getReport(id).photoIds.slice(1) });

    expect(phone.getReport(id)).toMatchObject({ syncState: 'synced', syncError: null });
  });

  it("keeps its file and shows the server's reason", async () => {
    const phone = await launchReportPhone();
    const { photoPicker, files } = phone.device;
    photoPicker.choosePhotos.mockResolvedValue([files.writeCacheFile('text.jpg', Buffer.from('No image'))]);

    const id = await phone.saveReport({ photoCount: 1 });

    expect(phone.getReport(id).syncError.code).toBe('photo_format_unsupported');
    expect(files.listPaths()).toHaveLength(1);
  });
});
