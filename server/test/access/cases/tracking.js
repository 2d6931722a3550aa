import { targetRecord } from './requests.js';

export const TRACKING_CASES = {
  getTrackingLinkStatus: { access: 'member', buildRequest: targetRecord('activeTrip') },
  createTrackingLink: { access: 'member', buildRequest: targetRecord('activeTrip') },
  revokeTrackingLinks: { access: 'member', buildRequest: targetRecord('activeTrip') },
  // test/tracking/ checks what a token reveals.
  getTrackedTrip: { access: 'public' },
};
