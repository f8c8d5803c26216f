// Android's notification channels. The user can block each one by itself.
export const REMINDER_CHANNEL_ID = 'reminders';
export const RUNNING_CHANNEL_ID = 'running';
