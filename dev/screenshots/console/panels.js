import { randomUUID } from 'node:crypto';
import * as recordPaths from './recordPaths.js';
import { FILLED_VARIANTS, RECORD_VARIANTS } from './variants.js';

function openFirstRow(page) {
  return page.getByRole('row').getByRole('link').first().click();
}

export const PANEL_SCENES = [
  { name: 'requestedTrip', getPath: recordPaths.getRequestedTripPath },
  { name: 'assignedTrip', getPath: recordPaths.getAssignedTripPath },
  { name: 'activeTrip', getPath: recordPaths.getActiveTripPath, variants: RECORD_VARIANTS },
  { name: 'completedTrip', getPath: recordPaths.getCompletedTripPath },
  { name: 'cancelledTrip', getPath: recordPaths.getCancelledTripPath },
  { name: 'mapVehicle', getPath: recordPaths.getMapVehiclePath },
  { name: 'vehicle', getPath: recordPaths.getVehiclePath },
  { name: 'report', getPath: recordPaths.getReportPath },
  { name: 'client', getPath: recordPaths.getClientPath },
  { name: 'user', getPath: recordPaths.getUserPath },
  { name: 'invitedUser', getPath: recordPaths.getInvitedUserPath },
  { name: 'profile', getPath: recordPaths.getProfilePath },
  { name: 'webhook', getPath: recordPaths.getWebhookPath, variants: RECORD_VARIANTS },
  { name: 'webhookDelivery', getPath: recordPaths.getWebhookPath, interact: openFirstRow },
  { name: 'missingRecord', path: `/fleet/${randomUUID()}`, isRefused: true },
].map((scene) => ({ variants: FILLED_VARIANTS, ...scene }));
