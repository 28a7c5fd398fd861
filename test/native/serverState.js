/** Lists the check-ins that `server` has recorded, newest first, as {at, source}. */
export const listCheckIns = async server =>
  (await server.sendRequest('GET', '/events'))
    .filter(({ type }) => type === 'checkIn')
    .map(({ at, source }) => ({ at: Date.parse(at), source }));

/** Asserts that `phone` has scheduled the server's reminders and no other. */
export const expectServerReminders = async (server, phone) => {
  const { reminders } = await server.sendRequest('GET', '/cycle');
  expect(reminders).not.toEqual([]);
  expect(phone.getReminderTimes()).toEqual(
    Object.fromEntries(reminders.map(({ id, at }) => [id, Date.parse(at)])),
  );
};
