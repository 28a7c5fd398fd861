// The format of the device's stored state. A new field with a default in its
// slice needs no migration; any other change of shape needs a new version.
const FORMAT_VERSION = 2;

// By the version that each one reads.
const MIGRATIONS = {
  1: ({
    user,
    cycle,
    settings,
    resources = {},
    hasUnconfirmedChange,
    clockOffsetMs = 0,
    pendingOperations = [],
    widgetTheme = 'system',
  }) => ({
    account: {
      user,
      cycle,
      settings,
      mutationStatuses: hasUnconfirmedChange ? { migrated: 'unconfirmed' } : {},
    },
    device: { clockOffsetMs, widgetTheme },
    operations: { pending: pendingOperations },
    queries: resources,
  }),
};

const migrateState = (state, formatVersion) => {
  if (formatVersion === FORMAT_VERSION) {
    return state;
  }
  if (!(formatVersion in MIGRATIONS)) {
    throw new Error(`formatVersion ${formatVersion} is not supported`);
  }
  return migrateState(MIGRATIONS[formatVersion](state), formatVersion + 1);
};

export const serializeDocument = state =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, state });

/** Returns the state in `json` in the current format, or throws if it is unreadable. */
export const parseDocument = json => {
  const document = JSON.parse(json);
  const state = migrateState(document.state, document.formatVersion);
  if (!state.account || !state.queries || !state.operations?.pending) {
    throw new Error('The stored state lacks account, queries or operations');
  }
  return state;
};
