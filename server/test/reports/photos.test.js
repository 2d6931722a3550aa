import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/schemas/limits.js';
import {
  createImage,
  createReport,
  editReport,
  getPhotoPath,
  uploadPhoto,
} from '../support/reportFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function createReportAwaitingPhoto() {
  const testOrganization = await createTestOrganization();
  const report = await createReport(testOrganization.technician, { photoIds: [randomUUID()] });
  return { ...testOrganization, report };
}

describe('PUT /reports/:id/photos/:photoId', () => {
  it('turns the report from pending to synced', async () => {
    const { technician, report } = await createReportAwaitingPhoto();

    const photo = (await uploadPhoto(technician, report)).body;

    expect(report).toMatchObject({ syncState: 'pending', photos: [{ isUploaded: false, remoteUrl: null }] });
    expect(photo).toMatchObject({
      width: 320,
      height: 240,
      remoteUrl: expect.stringContaining(getPhotoPath(report)),
    });
    expect((await technician.get(`/reports/${report.id}`)).body).toMatchObject({
      syncState: 'synced',
      version: 1,
      photos: [photo],
    });
  });

  it('accepts repeats of the same bytes, also concurrent ones', async () => {
    const { technician, report } = await createReportAwaitingPhoto();
    const content = await createImage().jpeg().toBuffer();
    const sendPhoto = () => uploadPhoto(technician, report, { content });

    const responses = [...(await Promise.all([sendPhoto(), sendPhoto(), sendPhoto()])), await sendPhoto()];

    expect(responses.map((response) => response.body.width)).toEqual([320, 320, 320, 320]);
  });

  it('never replaces a photo', async () => {
    const { technician, report } = await createReportAwaitingPhoto();
    const content = await createImage().jpeg().toBuffer();
    await uploadPhoto(technician, report, { content });

    const response = await uploadPhoto(technician, report, {
      content: await createImage(9, 9).jpeg().toBuffer(),
    });

    expect(response.body.code).toBe('photo_immutable');
    expect((await technician.get(getPhotoPath(report))).body.equals(content)).toBe(true);
  });

  it('keeps the photos of two reports apart when they share an id', async () => {
    const { technician, report } = await createReportAwaitingPhoto();
    await uploadPhoto(technician, report);

    const otherReport = await createReport(technician, { photoIds: report.photoIds });

    expect((await technician.get(getPhotoPath(otherReport))).status).toBe(404);
  });

  it('refuses a photo that no version lists', async () => {
    const { technician, report } = await createReportAwaitingPhoto();

    const response = await uploadPhoto(technician, { ...report, photoIds: [randomUUID()] });

    expect(response.body.code).toBe('photo_not_listed');
  });

  it('accepts a photo that only an earlier version lists', async () => {
    const { technician, dispatcher, report } = await createReportAwaitingPhoto();
    await editReport(dispatcher, report, { photoIds: [] });

    await uploadPhoto(technician, report);

    const { items } = (await technician.get(`/reports/${report.id}/versions`)).body;
    expect(items).toMatchObject([{ photos: [] }, { photos: [{ isUploaded: true }] }]);
  });

  it.each([
    ['an empty body', Buffer.alloc(0), 'photo_format_unsupported'],
    ['a body over the limit', Buffer.alloc(LIMITS.maxPhotoBytes + 1), 'payload_too_large'],
  ])('refuses %s and accepts a valid photo afterwards', async (_, content, expectedCode) => {
    const { technician, report } = await createReportAwaitingPhoto();

    expect((await uploadPhoto(technician, report, { content })).body.code).toBe(expectedCode);
    expect((await uploadPhoto(technician, report)).status).toBe(200);
  });
});

describe('GET /reports/:id/photos/:photoId', () => {
  it('is cached privately and forever', async () => {
    const { technician, report } = await createReportAwaitingPhoto();
    await uploadPhoto(technician, report);

    expect((await technician.get(getPhotoPath(report))).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
    });
  });

  it.each(['first', 'second'])('answers a 400 px thumbnail to the %s request for it', async (ordinal) => {
    const { technician, report } = await createReportAwaitingPhoto();
    await uploadPhoto(technician, report, { content: await createImage(800, 600).jpeg().toBuffer() });
    if (ordinal === 'second') await technician.get(getPhotoPath(report), { size: 'thumbnail' });

    const response = await technician.get(getPhotoPath(report), { size: 'thumbnail' });

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 400, height: 300 });
  });
});
