/** Writes to Logcat or the iOS system log. Nothing leaves the device. */
export const createLogger = () => ({
  logError: (error, context) => console.error(`${context} failed:`, error),
});
