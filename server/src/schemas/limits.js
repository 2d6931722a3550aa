/** Published in openapi.json as `x-limits`, from which the apps' form schemas take them. */
export const LIMITS = {
  maxJsonBodyBytes: 1_000_000,
  defaultPageSize: 50,
  maxPageSize: 200,
  maxNameLength: 200,
  maxNotesLength: 2000,

  minPasswordLength: 8,
  maxPasswordLength: 200,
  maxEmailLength: 254,
  maxPhoneLength: 30,
  codeLength: 16,
  maxAttemptsPerAccount: 10,
  maxAttemptsPerIpAddress: 100,
  attemptWindowMinutes: 15,
  maxAverageSpeedKmh: 130,
  maxPositionRetentionDays: 3650,

  maxPlateLength: 20,
  minVehicleYear: 1900,
  maxVehicleYear: 2100,
  maxSeats: 100,
  maxMileageKm: 5_000_000,
  maxSavedAddresses: 1000,

  maxReservationHours: 24,
  pastStartToleranceMinutes: 5,
  maxCountedDays: 31,
  maxPingsPerRequest: 500,
  maxTrackPoints: 1000,
  streamHeartbeatSeconds: 15,

  maxReportBodyLength: 20_000,
  maxPhotosPerReport: 10,
  maxPhotoBytes: 10_000_000,
  maxPhotoPixels: 50_000_000,
  photoLongEdgePixels: 1600,
};
