export const REPORT_ERRORS = {
  photos_missing: { status: 409 },
  photo_not_listed: { status: 409 },
  photo_immutable: { status: 409 },
  photo_format_unsupported: { status: 422 },
  photo_corrupt: { status: 422 },
  photo_too_many_pixels: { status: 422 },
};
