export const listIds = rows => rows.map(({ id }) => id);

export const listUserIds = rows => rows.map(({ userId }) => userId);
