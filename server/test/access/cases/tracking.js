import { buildRecordRequest } from './requests.js';

export const TRACKING_CASES = {
  getTrackingLinkStatus: { access: 'member', buildRequest: buildRecordRequest('activeTrip') },
  createTrackingLink: { access: 'member', buildRequest: buildRecordRequest('activeTrip') },
  revokeTrackingLinks: { access: 'member', buildRequest: buildRecordRequest('activeTrip') },
  // test/tracking/ checks what a token reveals.
  getTrackedTrip: { access: 'public' },
};
