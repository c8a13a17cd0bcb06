// Input limits that the app's forms and the functions both apply.

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_ROUTE_LENGTH = 12;
export const MAX_WORK_ORDER_COUNT = 50;
export const MAX_WORK_ORDER_NUMBER_LENGTH = 40;
