import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '@redlane/common/api/reports.js';
import { createReport } from '../../../test/support/reports.js';

// One red pixel.
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP4z8DwHwAFAAH/VscvDQAAAABJRU5ErkJggg==',
  'base64',
);

export function buildPhotoFile(name) {
  return { name, mimeType: 'image/png', buffer: PNG_BYTES };
}

export async function createReportWithPhotos(author, photoCount, values) {
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  const report = await createReport(author, { ...values, photoIds });
  for (const photoId of photoIds) await uploadPhoto(author.api, report.id, photoId, PNG_BYTES);
  return report;
}

export async function choosePhotoFiles(page, files) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await fileChooserPromise).setFiles(files);
}
