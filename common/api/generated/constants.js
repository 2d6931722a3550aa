// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const LIMITS = {
  "maxJsonBodyBytes": 1000000,
  "defaultPageSize": 50,
  "maxPageSize": 200,
  "maxNameLength": 200,
  "maxNotesLength": 2000,
  "minPasswordLength": 8,
  "maxPasswordLength": 200,
  "maxEmailLength": 254,
  "maxPhoneLength": 30,
  "codeLength": 16,
  "maxAttemptsPerAccount": 10,
  "maxAttemptsPerIpAddress": 100,
  "attemptWindowMinutes": 15,
  "maxAverageSpeedKmh": 130,
  "maxPositionRetentionDays": 3650,
  "maxApiKeys": 100,
  "maxWebhooks": 20,
  "maxWebhookUrlLength": 2000,
  "webhookTimeoutSeconds": 10,
  "webhookLogRetentionDays": 30,
  "maxPlateLength": 20,
  "minVehicleYear": 1900,
  "maxVehicleYear": 2100,
  "maxSeats": 100,
  "maxMileageKm": 5000000,
  "maxSavedAddresses": 1000,
  "maxReservationHours": 24,
  "maxSeriesYears": 1,
  "pastStartToleranceMinutes": 5,
  "maxCountedDays": 31,
  "maxStatisticsDays": 1827,
  "maxDayPlanTrips": 2000,
  "maxDayPlanVehicles": 1000,
  "maxScheduleItems": 5000,
  "maxPingsPerRequest": 500,
  "maxTrackPoints": 1000,
  "maxTrackingLinks": 20,
  "streamHeartbeatSeconds": 15,
  "maxStreamedChanges": 1000,
  "maxXlsxExportRows": 20000,
  "maxXlsxExportBytes": 30000000,
  "maxStatementPdfTrips": 5000,
  "maxNotificationItems": 5,
  "maxUnreadCount": 100,
  "notificationRetentionDays": 90,
  "maxImportBytes": 10000000,
  "maxImportUnpackedBytes": 100000000,
  "maxImportRows": 20000,
  "maxImportColumns": 250,
  "maxImportCells": 5000000,
  "maxImportErrors": 20000,
  "maxImportPreviewRows": 50,
  "maxReportBodyLength": 20000,
  "maxPhotosPerReport": 10,
  "maxPhotoBytes": 10000000,
  "maxPhotoPixels": 50000000,
  "photoLongEdgePixels": 1600
};

export const LANGUAGE_VALUES = [
  "en",
  "fr"
];

export const ORGANIZATION_MODE_VALUES = [
  "internal",
  "b2b"
];

export const USER_STATUS_VALUES = [
  "invited",
  "active",
  "deactivated"
];

export const PRIVILEGE_VALUES = [
  "reservations.create",
  "reservations.assign",
  "reservations.viewAll",
  "fleet.manage",
  "fleet.track",
  "reports.write",
  "reports.viewAll",
  "reports.review",
  "activity.view",
  "users.manage",
  "profiles.manage",
  "clients.manage",
  "organization.manage"
];

export const API_KEY_STATUS_VALUES = [
  "active",
  "revoked"
];

export const WEBHOOK_EVENT_TYPE_VALUES = [
  "organization.updated",
  "user.created",
  "user.invited",
  "user.reinvited",
  "user.joined",
  "user.updated",
  "user.passwordReset",
  "user.passwordChanged",
  "profile.created",
  "profile.updated",
  "profile.deleted",
  "client.created",
  "client.updated",
  "vehicle.created",
  "vehicle.updated",
  "absence.created",
  "absence.deleted",
  "reservation.created",
  "reservation.updated",
  "reservation.assigned",
  "reservation.unassigned",
  "reservation.started",
  "reservation.completed",
  "reservation.cancelled",
  "reservation.linkCreated",
  "reservation.linksRevoked",
  "report.created",
  "report.updated",
  "report.approved",
  "savedAddress.created",
  "savedAddress.updated",
  "savedAddress.deleted"
];

export const WEBHOOK_DELIVERY_STATUS_VALUES = [
  "pending",
  "succeeded",
  "failed"
];

export const RECORD_TYPE_VALUES = [
  "organization",
  "user",
  "profile",
  "client",
  "apiKey",
  "webhook",
  "vehicle",
  "absence",
  "reservation",
  "report",
  "savedAddress"
];

export const VEHICLE_STATUS_VALUES = [
  "available",
  "in_use",
  "maintenance",
  "retired"
];

export const FUEL_VALUES = [
  "petrol",
  "diesel",
  "electric",
  "hybrid"
];

export const VEHICLE_BASE_STATUS_VALUES = [
  "available",
  "maintenance",
  "retired"
];

export const DATE_ORDER_VALUES = [
  "dayFirst",
  "monthFirst"
];

export const SPREADSHEET_FORMAT_VALUES = [
  "csv",
  "xlsx"
];

export const RESERVATION_ALERT_VALUES = [
  "overdue",
  "not_started",
  "assignment_due",
  "vehicle_unavailable",
  "driver_unavailable"
];

export const PURPOSE_VALUES = [
  "pickup",
  "mission"
];

export const ASSIGN_MODE_VALUES = [
  "auto",
  "manual"
];

export const REPORT_TYPE_VALUES = [
  "intervention",
  "incident",
  "note"
];

export const PHOTO_SIZE_VALUES = [
  "full",
  "thumbnail"
];

export const STATEMENT_FORMAT_VALUES = [
  "pdf",
  "csv",
  "xlsx"
];

export const PING_REJECTION_CODE_VALUES = [
  "invalid_ping",
  "not_trip_driver",
  "trip_not_started",
  "zero_coordinates",
  "before_trip_start",
  "after_trip_end",
  "future_timestamp",
  "retention_expired"
];

export const ERROR_CODE_VALUES = [
  "unreadable_request",
  "unauthenticated",
  "session_expired",
  "account_deactivated",
  "missing_privilege",
  "organization_required",
  "not_found",
  "version_conflict",
  "payload_too_large",
  "invalid_values",
  "idempotency_key_reused",
  "too_many_attempts",
  "internal_error",
  "database_unavailable",
  "invalid_credentials",
  "sign_up_closed",
  "privilege_not_held",
  "email_taken",
  "profile_name_taken",
  "client_name_taken",
  "organization_exists",
  "last_administrator",
  "administrator_profile_locked",
  "profile_in_use",
  "invite_already_accepted",
  "user_deactivated",
  "b2b_mode_required",
  "active_clients_exist",
  "api_key_revoked",
  "session_required",
  "too_many_api_keys",
  "too_many_webhooks",
  "webhook_paused",
  "plate_taken",
  "absence_overlap",
  "invalid_transition",
  "not_in_series",
  "vehicle_booked",
  "vehicle_maintenance",
  "vehicle_retired",
  "vehicle_service_day",
  "vehicle_not_enough_seats",
  "driver_booked",
  "driver_absent",
  "driver_inactive",
  "day_plan_too_large",
  "day_plan_not_ready",
  "day_plan_stale",
  "schedule_too_large",
  "no_free_vehicle",
  "no_free_driver",
  "start_too_early",
  "trip_in_progress",
  "trip_not_started",
  "trip_already_started",
  "trip_completed",
  "trip_cancelled",
  "trip_reassigned",
  "tracking_ended",
  "too_many_tracking_links",
  "photos_missing",
  "photo_not_listed",
  "photo_immutable",
  "photo_format_unsupported",
  "photo_corrupt",
  "photo_too_many_pixels",
  "import_unreadable",
  "import_not_utf8",
  "import_unclosed_quote",
  "import_too_many_rows",
  "import_too_large",
  "import_cell_too_far",
  "import_empty",
  "import_key_column_missing",
  "export_too_large",
  "statement_too_large",
  "saved_address_name_taken",
  "too_many_saved_addresses"
];

export const WEBHOOK_FAILURE_VALUES = [
  "error_status",
  "redirect",
  "timeout",
  "blocked_address",
  "unknown_host",
  "tls_failed",
  "connection_failed"
];

export const EVENT_TYPE_VALUES = [
  "organization.created",
  "organization.updated",
  "user.created",
  "user.invited",
  "user.reinvited",
  "user.joined",
  "user.updated",
  "user.passwordReset",
  "user.passwordChanged",
  "profile.created",
  "profile.updated",
  "profile.deleted",
  "client.created",
  "client.updated",
  "apiKey.created",
  "apiKey.revoked",
  "webhook.created",
  "webhook.updated",
  "webhook.deleted",
  "vehicle.created",
  "vehicle.updated",
  "absence.created",
  "absence.deleted",
  "reservation.created",
  "reservation.updated",
  "reservation.assigned",
  "reservation.unassigned",
  "reservation.started",
  "reservation.completed",
  "reservation.cancelled",
  "reservation.linkCreated",
  "reservation.linksRevoked",
  "report.created",
  "report.updated",
  "report.approved",
  "savedAddress.created",
  "savedAddress.updated",
  "savedAddress.deleted"
];

export const AUDITED_FIELD_VALUES = [
  "name",
  "mode",
  "timeZone",
  "averageSpeedKmh",
  "positionRetentionDays",
  "displayName",
  "email",
  "phone",
  "profileId",
  "clientId",
  "isDriver",
  "active",
  "privileges",
  "contactLabel",
  "url",
  "description",
  "eventTypes",
  "plate",
  "make",
  "model",
  "year",
  "fuel",
  "seats",
  "mileageKm",
  "nextServiceDate",
  "insuranceExpiry",
  "baseStatus",
  "driverId",
  "fromDate",
  "toDate",
  "status",
  "purpose",
  "requesterId",
  "pickupAddress",
  "destAddress",
  "startAt",
  "endAt",
  "passengers",
  "notes",
  "assignMode",
  "vehicleId",
  "cancelReason",
  "startedAt",
  "completedAt",
  "positionShared",
  "title",
  "type",
  "reservationId",
  "endedAt",
  "mileageStartKm",
  "mileageEndKm",
  "signatureName",
  "approvedAt",
  "version",
  "address",
  "lat",
  "lng"
];

export const NOTIFICATION_TYPE_VALUES = [
  "trip_assigned",
  "trip_confirmed",
  "trip_changed",
  "trip_unassigned",
  "trip_removed",
  "trip_cancelled",
  "trip_started",
  "vehicle_needed",
  "trip_not_started",
  "trip_overdue",
  "incident_reported",
  "service_due",
  "insurance_due",
  "trips_updated",
  "trips_late",
  "vehicles_due"
];

export const NOTIFICATION_ITEM_TYPE_VALUES = [
  "trip_assigned",
  "trip_confirmed",
  "trip_changed",
  "trip_unassigned",
  "trip_removed",
  "trip_cancelled",
  "trip_started",
  "vehicle_needed",
  "trip_not_started",
  "trip_overdue",
  "incident_reported",
  "service_due",
  "insurance_due"
];

export const TRIP_CHANGE_VALUES = [
  "time",
  "pickup",
  "destination",
  "vehicle",
  "driver",
  "requester",
  "passengers",
  "purpose",
  "notes"
];

export const NOTIFICATION_RECORD_TYPE_VALUES = [
  "reservation",
  "report",
  "vehicle"
];

export const RESERVATION_STATUS_VALUES = [
  "requested",
  "assigned",
  "in_progress",
  "completed",
  "cancelled"
];

export const UNASSIGNED_CAUSE_VALUES = [
  "vehicles_booked",
  "vehicles_service_day",
  "not_enough_seats",
  "no_vehicles",
  "drivers_booked",
  "drivers_absent",
  "no_drivers"
];

export const TRIP_STOP_VALUES = [
  "pickup",
  "destination"
];

export const RESERVATION_ACTION_VALUES = [
  "edit",
  "assign",
  "unassign",
  "cancel",
  "start",
  "complete",
  "addReport"
];

export const VEHICLE_WARNING_VALUES = [
  "insurance_expired",
  "service_overdue",
  "insurance_due",
  "service_due"
];

export const BUCKET_UNIT_VALUES = [
  "day",
  "week",
  "month"
];

export const IMPORT_ERROR_CODE_VALUES = [
  "required",
  "missing_column",
  "duplicate_key",
  "extra_cells",
  "invalid_text",
  "too_long",
  "invalid_number",
  "out_of_range",
  "invalid_date",
  "ambiguous_date",
  "unknown_choice",
  "invalid_email",
  "invalid_phone",
  "unknown_profile",
  "unknown_client",
  "client_deactivated",
  "client_user_cannot_drive",
  "privilege_not_held",
  "session_required",
  "email_taken",
  "last_administrator"
];

export const CANDIDATE_WARNING_VALUES = [
  "finished_early",
  "previous_trip_too_far",
  "next_trip_too_far",
  "not_joined",
  "insurance_expired",
  "service_overdue",
  "insurance_due",
  "service_due"
];

export const VEHICLE_UNAVAILABLE_REASON_VALUES = [
  "booked",
  "service_day",
  "not_enough_seats",
  "maintenance",
  "retired"
];

export const DRIVER_UNAVAILABLE_REASON_VALUES = [
  "booked",
  "absent",
  "inactive"
];

export const DAY_PLAN_STATUS_VALUES = [
  "pending",
  "ready",
  "applied",
  "failed"
];

export const UNSERVED_CAUSE_VALUES = [
  "vehicles_booked",
  "vehicles_service_day",
  "not_enough_seats",
  "no_vehicles",
  "drivers_booked",
  "drivers_absent",
  "no_drivers",
  "due_soon",
  "vehicles_too_far",
  "drivers_too_far",
  "requester_unavailable"
];

export const SYNC_STATE_VALUES = [
  "local",
  "pending",
  "synced",
  "conflict"
];

export const REPORT_ACTION_VALUES = [
  "edit",
  "approve"
];

export const ADDRESS_KIND_VALUES = [
  "saved",
  "recent",
  "address",
  "street",
  "town"
];
