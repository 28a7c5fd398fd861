import { isQueryError, serializeError } from '../logger.js';

/** Runs an entry point, and exits with a one-line message if it throws. */
export const runCommand = async command => {
  try {
    await command();
  } catch (error) {
    const hint = isQueryError(error) ? '. Check DATABASE_URL.' : '';
    console.error(serializeError(error).message + hint);
    process.exit(1);
  }
};
