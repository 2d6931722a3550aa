import { buildReport } from '../../support/reportFixtures.js';
import { PHOTO_CONTENT } from '../scenario.js';
import { buildRecordRequest } from './requests.js';

const EDITORS = ['reports.write', 'reports.review'];

function buildPhotoRequest({ report }) {
  return { params: { id: report.id, photoId: report.photoIds[0] }, body: PHOTO_CONTENT };
}

export const REPORT_CASES = {
  listReports: { access: 'member' },
  getReport: { access: 'member', buildRequest: buildRecordRequest('report') },
  listReportVersions: { access: 'member', buildRequest: buildRecordRequest('report') },
  getReportPdf: { access: 'member', buildRequest: buildRecordRequest('report') },
  saveReport: {
    access: EDITORS,
    buildRequest: buildRecordRequest('report', buildReport({ version: 1 })),
    // The phone generates these ids, and they mean nothing outside their report.
    exemptIdFields: ['photoIds[]'],
  },
  approveReport: { access: ['reports.review'], buildRequest: buildRecordRequest('report', { version: 1 }) },
  uploadPhoto: { access: EDITORS, caller: 'driver', buildRequest: buildPhotoRequest },
  getPhoto: { access: 'member', buildRequest: buildPhotoRequest },
};
