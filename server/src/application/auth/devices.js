import { randomBytes } from 'node:crypto';

import { DAY_MS, DomainError } from '@stillwell/domain';
import { eq, sql } from 'drizzle-orm';

import { prepareQuery, runTransaction } from '../../db/client.js';
import { devices } from '../../db/schema.js';
import { hashToken } from '../../lib/hashing.js';

const TOKEN_BYTE_COUNT = 32;
const WIDGET_TOKEN_PREFIX = 'widget.';
// Retention needs lastUsedAt only roughly, so most requests write nothing.
const LAST_USE_PRECISION_MS = 30 * DAY_MS;

const generateToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

const prepareDeviceQuery = column =>
  prepareQuery(db =>
    db
      .select()
      .from(devices)
      .where(eq(column, sql.placeholder('hash'))),
  );
const queryBySignInToken = prepareDeviceQuery(devices.tokenHash);
const queryByWidgetToken = prepareDeviceQuery(devices.widgetTokenHash);

const updateDevice = (db, { tokenHash }, values) =>
  db.update(devices).set(values).where(eq(devices.tokenHash, tokenHash));

/** Registers a device of `userId` and returns its sign-in token. */
export const createDevice = async (tx, userId, now) => {
  const token = generateToken();
  await tx
    .insert(devices)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
};

export const authenticateDevice = async (
  { db, clock },
  token,
  isWidgetAllowed,
) => {
  const isWidget = token.startsWith(WIDGET_TOKEN_PREFIX);
  const queryDevice = isWidget ? queryByWidgetToken : queryBySignInToken;
  const [device] = await queryDevice(db, { hash: hashToken(token) });
  if (!device) {
    throw new DomainError('unauthorized', 'Bearer token is missing or revoked');
  }
  if (isWidget && !isWidgetAllowed) {
    throw new DomainError('forbidden', 'This route accepts no widget token');
  }
  if (device.lastUsedAt < clock.now() - LAST_USE_PRECISION_MS) {
    await updateDevice(db, device, { lastUsedAt: clock.now() });
  }
  return device;
};

export const signOutDevice = async ({ db }, { tokenHash }) => {
  await db.delete(devices).where(eq(devices.tokenHash, tokenHash));
};

/** Returns a widget token for `device`, which replaces its previous one. */
export const issueWidgetToken = async ({ db }, device) => {
  const token = WIDGET_TOKEN_PREFIX + generateToken();
  await updateDevice(db, device, { widgetTokenHash: hashToken(token) });
  return { token };
};

export const dropPushToken = (db, pushToken) =>
  db
    .update(devices)
    .set({ pushToken: null })
    .where(eq(devices.pushToken, pushToken));

/** Sets the push token of `device`; a null `pushToken` removes it. */
export const setPushToken = async ({ db }, device, pushToken) => {
  if (pushToken === device.pushToken) {
    return;
  }
  await runTransaction(db, async tx => {
    // After a reinstall, the token may still belong to an earlier sign-in.
    if (pushToken !== null) {
      await dropPushToken(tx, pushToken);
    }
    await updateDevice(tx, device, { pushToken });
  });
};
