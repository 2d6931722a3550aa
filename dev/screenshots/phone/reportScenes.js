import { randomUUID } from 'node:crypto';
import { DEMO_LOGINS } from '../../organization/users.js';
import { CAPTURE_TIME } from '../backend.js';
import { createIdGetter, findRecord } from './records.js';
import { buildVariants, FORM_VARIANTS, LIST_VARIANTS, RECORD_VARIANTS } from './variants.js';

const { technician } = DEMO_LOGINS;
const VALUE_FIELDS = [
  'type',
  'title',
  'body',
  'startedAt',
  'endedAt',
  'mileageStartKm',
  'mileageEndKm',
  'photoIds',
  'reservationId',
  'signatureName',
];
const SAVED_AT_MS = CAPTURE_TIME.getTime();

const hasPhotos = ({ photoIds }) => photoIds.length > 1;
const wasEdited = ({ version }) => version > 1;
const getPhotoReportParams = createIdGetter('reportId', '/reports', hasPhotos);

/** An entry of src/sync/reports/reportEntry.js. */
function buildEntry(fields) {
  const emptyFields = { baseVersion: 0, draft: null, edits: [], photos: [], serverReport: null };
  return {
    id: randomUUID(),
    ...emptyFields,
    hasConflict: false,
    refusal: null,
    updatedAt: SAVED_AT_MS,
    ...fields,
  };
}

/** A conflict and a draft. The phone sends neither, so the server's reports stay as they are. */
async function getUnsentEntries({ api }) {
  const { id } = await findRecord(api, '/reports', wasEdited);
  const report = await api.get(`/reports/${id}`);
  const reportValues = Object.fromEntries(VALUE_FIELDS.map((field) => [field, report[field]]));
  const buildRevision = (values) => ({
    values: { ...reportValues, ...values },
    reservation: report.reservation,
    savedAt: SAVED_AT_MS,
  });
  const edit = buildRevision({
    body: `${report.body} Follow-up visit needed.`,
    signatureName: 'Raúl Prieto',
  });
  const draft = buildRevision({
    title: 'Cooling pump seal replaced',
    startedAt: CAPTURE_TIME,
    endedAt: null,
    photoIds: [],
  });

  return [
    buildEntry({
      id,
      baseVersion: report.version - 1,
      edits: [{ ...edit, idempotencyKey: randomUUID(), isSent: false }],
      serverReport: report,
      hasConflict: true,
    }),
    buildEntry({ draft }),
  ];
}

async function saveReportOffline({ page, t, tapControl, typeInto, waitUntilLoaded }) {
  await waitUntilLoaded();
  await page.context().setOffline(true);
  await tapControl(t('reportList.add'));
  await typeInto(t('report.title'), 'Site gate closes at 17:00');
  await tapControl(t('reportForm.save'));
}

export const REPORT_SCENES = [
  { screen: 'ReportList', isPaged: true, variants: LIST_VARIANTS },
  {
    screen: 'ReportList',
    name: 'UnsentReports',
    login: technician,
    getReportEntries: getUnsentEntries,
    interact: saveReportOffline,
  },
  {
    screen: 'ReportList',
    name: 'ReportFilters',
    interact: ({ t, tapControl }) => tapControl(t('filters.title')),
  },
  { screen: 'ReportDetail', getParams: getPhotoReportParams, variants: RECORD_VARIANTS },
  {
    screen: 'ReportDetail',
    name: 'PhotoViewer',
    getParams: getPhotoReportParams,
    interact: ({ tapControl }) => tapControl(/photo 1/i),
  },
  { screen: 'ReportForm', login: technician, getParams: getPhotoReportParams, variants: FORM_VARIANTS },
  { screen: 'ReportForm', name: 'NewReport', login: technician },
  {
    screen: 'ReportConflict',
    login: technician,
    getParams: createIdGetter('reportId', '/reports', wasEdited),
    getReportEntries: getUnsentEntries,
  },
  {
    screen: 'Sync',
    login: technician,
    getReportEntries: getUnsentEntries,
    variants: buildVariants('empty', 'offline'),
  },
];
