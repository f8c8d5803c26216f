export const systemTimeZone = {
  // Subtracting from 0 avoids -0 in UTC.
  getUtcOffsetMinutes: async () => 0 - new Date().getTimezoneOffset(),
  reloadRuntime: async () => window.location.reload(),
};
