export const TRACKING_ERRORS = {
  tracking_ended: { status: 409 },
  too_many_tracking_links: { status: 422 },
};
