import { DEMO_LOGINS } from '../../organization/users.js';
import * as recordPaths from './recordPaths.js';
import { FILLED_VARIANTS } from './variants.js';

const IMPORT_LINES = [
  'Plate,Make,Model,Year,Fuel,Seats,Mileage',
  'SCA 1001,Renault,Trafic,2024,diesel,9,18200',
  'SCA 1002,Kia,EV9,2025,electric,7,4100',
  'SCA 1003,Fiat,Ducato,19,steam,0,52000',
];

/** Returns a scene's `interact`, which presses the buttons with these text keys in turn. */
function pressButtons(...textKeys) {
  return async function clickEachButton(page, { t }) {
    for (const key of textKeys)
      await page
        .getByRole('button', { name: t(key), exact: true })
        .last()
        .click();
  };
}

async function chooseAddress(page, label, searchText) {
  await page.getByRole('combobox', { name: label }).fill(searchText);
  await page.getByRole('option', { name: searchText }).first().click();
}

async function fillSeriesForm(page, tools) {
  const { t } = tools;
  await pressButtons('reservationActions.create')(page, tools);
  await chooseAddress(page, t('reservation.fields.pickupAddress'), 'Tres Cruces');
  await chooseAddress(page, t('reservation.fields.destAddress'), 'Carrasco');
  await page.getByRole('switch', { name: t('series.repeat') }).check();
}

async function openCalendar(page, tools) {
  await pressButtons('reservationActions.create')(page, tools);
  await page.getByLabel(tools.t('reservation.fields.startAt'), { exact: true }).click();
}

async function openPeriodFilter(page, { t }) {
  await page.getByRole('button', { name: t('statistics.period.last30Days') }).click();
  await page.getByLabel(t('statistics.period.fromDate')).click();
}

async function submitEmptyVehicleForm(page, tools) {
  await pressButtons('fleet.add')(page, tools);
  await page.getByRole('dialog').locator('[type=submit]').click();
}

async function uploadImportFile(page, tools) {
  await pressButtons('import.action')(page, tools);
  const file = { name: 'vehicles.csv', mimeType: 'text/csv', buffer: Buffer.from(IMPORT_LINES.join('\n')) };
  await page.getByRole('dialog').locator('[type=file]').setInputFiles(file);
}

async function reviewImportRows(page, tools) {
  await uploadImportFile(page, tools);
  await tools.waitUntilLoaded();
  await pressButtons('import.review')(page, tools);
}

async function searchEverywhere(page, { waitUntilLoaded }) {
  await page.getByRole('banner').waitFor();
  await waitUntilLoaded();
  await page.keyboard.press('Control+k');
  await page.getByRole('dialog').locator('input').fill('ca');
}

function openInbox(page, { t }) {
  return page
    .getByRole('banner')
    .getByRole('button', { name: t('notifications.title') })
    .click();
}

function openFirstPhoto(page) {
  return page.getByRole('complementary').locator('button:has(img)').first().click();
}

const DISPATCH_SCENES = [
  { name: 'reservationForm', path: '/reservations', interact: pressButtons('reservationActions.create') },
  { name: 'seriesForm', path: '/reservations', interact: fillSeriesForm },
  { name: 'calendar', path: '/reservations', interact: openCalendar },
  { name: 'periodFilter', path: '/statistics', interact: openPeriodFilter },
  { name: 'dateFilter', path: '/reservations', interact: pressButtons('reservationList.anyDate') },
  { name: 'exportMenu', path: '/reservations', interact: pressButtons('export.action') },
  {
    name: 'assignment',
    getPath: async (tools) => `${await recordPaths.getRequestedTripPath(tools)}?assign=1`,
  },
  {
    name: 'cancellation',
    getPath: recordPaths.getAssignedTripPath,
    interact: pressButtons('reservationActions.cancel'),
  },
  { name: 'dayPlan', path: '/planner', interact: pressButtons('dayPlan.start') },
  { name: 'absenceForm', path: '/absences', interact: pressButtons('absences.add') },
  { name: 'search', path: '/reservations', interact: searchEverywhere },
  { name: 'inbox', path: '/reservations', login: DEMO_LOGINS.dispatcher, interact: openInbox },
];

const RECORD_SCENES = [
  { name: 'vehicleForm', getPath: recordPaths.getVehiclePath, interact: pressButtons('actions.edit') },
  { name: 'invalidVehicleForm', path: '/fleet', interact: submitEmptyVehicleForm },
  { name: 'importFile', path: '/fleet', interact: pressButtons('import.action') },
  { name: 'importColumns', path: '/fleet', interact: uploadImportFile },
  { name: 'importReview', path: '/fleet', interact: reviewImportRows },
  { name: 'reportForm', getPath: recordPaths.getReportPath, interact: pressButtons('reportDetail.correct') },
  { name: 'photoViewer', getPath: recordPaths.getReportPath, interact: openFirstPhoto },
  { name: 'savedAddressForm', path: '/addresses', interact: pressButtons('savedAddresses.add') },
];

const ORGANIZATION_SCENES = [
  { name: 'clientForm', path: '/clients', interact: pressButtons('clients.add') },
  { name: 'statement', getPath: recordPaths.getClientPath, interact: pressButtons('statement.title') },
  { name: 'userForm', path: '/users', interact: pressButtons('users.invite') },
  { name: 'deactivation', getPath: recordPaths.getUserPath, interact: pressButtons('userDetail.deactivate') },
  { name: 'profileForm', getPath: recordPaths.getProfilePath, interact: pressButtons('actions.edit') },
  { name: 'apiKeyForm', path: '/integrations', interact: pressButtons('apiKeys.add') },
  { name: 'webhookForm', path: '/integrations?tab=webhooks', interact: pressButtons('webhooks.add') },
  { name: 'organizationForm', path: '/settings', interact: pressButtons('consoleSettings.editOrganization') },
  { name: 'passwordForm', path: '/settings', interact: pressButtons('settings.changePassword') },
];

export const DIALOG_SCENES = [...DISPATCH_SCENES, ...RECORD_SCENES, ...ORGANIZATION_SCENES].map((scene) => ({
  variants: FILLED_VARIANTS,
  ...scene,
}));
