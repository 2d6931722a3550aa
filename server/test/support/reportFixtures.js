import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { requireSuccess } from './apiClient.js';

/** A valid body for the first PUT /reports/:id. */
export function buildReport(overrides) {
  return {
    version: 0,
    title: 'Cooling pump seal replaced',
    type: 'intervention',
    body: 'Replaced the leaking shaft seal on pump 2.',
    startedAt: '2027-01-12T06:00:00.000Z',
    ...overrides,
  };
}

export function createReport(author, overrides) {
  return requireSuccess(author.put(`/reports/${randomUUID()}`, buildReport(overrides)));
}

/** Sends `report` back with `changes`, based on the version that it carries. Returns the response. */
export function editReport(editor, report, changes, headers) {
  return editor.put(`/reports/${report.id}`, { ...report, ...changes }, headers);
}

/** A sharp pipeline of noise, which makes a file of a photo's size. */
export function createImage(width = 320, height = 240) {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } });
}

export function getPhotoPath(report, photoIndex = 0) {
  return `/reports/${report.id}/photos/${report.photoIds[photoIndex]}`;
}

/** Uploads the report's photo at `photoIndex`; a small JPEG by default. Returns the response. */
export async function uploadPhoto(caller, report, { photoIndex, content } = {}) {
  const body = content ?? (await createImage().jpeg().toBuffer());
  return caller.put(getPhotoPath(report, photoIndex), body, { 'Content-Type': 'image/jpeg' });
}

export function approveReport(reviewer, { id, version }) {
  return reviewer.post(`/reports/${id}/approve`, { version });
}
