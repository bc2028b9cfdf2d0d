export const MAX_TRIP_MILES = 1_000;
/** Applies to a client name, a property address and a stop label. */
export const MAX_LABEL_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_LOCATION_NAME_LENGTH = 40;
export const MAX_IMPORT_BYTES = 25_000_000;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_BACKUP_BYTES = 500_000_000;
export const MAX_PDF_TRIP_COUNT = 10_000;
