export const MAX_ACTIVE_ITEM_COUNT = 2000;
export const MAX_EMERGENCY_ITEM_COUNT = 2000;
export const MAX_NAME_LENGTH = 80;
export const MAX_CATEGORY_LENGTH = 40;
export const MAX_UNIT_LENGTH = 20;
export const MAX_BARCODE_LENGTH = 40;
export const MAX_OTHER_PACK_COUNT = 50;
export const MAX_LOCATION_COUNT = 100;
export const MAX_LOCATION_NAME_LENGTH = 40;
export const MAX_MEMBER_COUNT = 20;
export const MAX_SHELF_LIFE_MONTHS = 600;

/** Limits on entered values. Stock may grow past `MAX_QUANTITY` through purchases. */
export const MAX_QUANTITY = 999_999;
export const MAX_PRICE = 99_999_999;
export const MAX_PACK_COUNT = 9999;

/** The smallest positive quantity, at two decimals. */
export const MIN_QUANTITY = 0.01;

/** Limits on stored values, beyond any real use. They refuse an edited backup that would overflow a calculation. */
export const MAX_STORED_AMOUNT = 1e12;
export const MAX_WEEK_INDEX = 100_000;

export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;
export const MAX_SPREADSHEET_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_WORKBOOK_BYTES = 20 * 1024 * 1024;
/** Over all the sheets of a file. */
export const MAX_SPREADSHEET_ROW_COUNT = 20_000;
export const MAX_SPREADSHEET_COLUMN_COUNT = 256;
