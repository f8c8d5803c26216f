import { MINUTE_MS } from './time';

export const MIN_ENTRY_DURATION_MS = MINUTE_MS;
export const MIN_ENTRY_TIME = Date.UTC(2000, 0, 1);

// Lengths count code points.
export const MAX_ACTIVITY_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_REMINDER_MESSAGE_LENGTH = 80;
