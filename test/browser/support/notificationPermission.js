/** The app reads the permission on returning to the foreground, which a clock step simulates. */
export const setNotificationPermission = async (panel, isGranted) => {
  await panel.setOption('Notification permission', isGranted);
  await panel.advanceClock('+5 min');
};
