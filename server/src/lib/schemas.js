// JSON Schema fragments that several routes share. A response schema is also
// the allow-list of the fields that leave the server.
import {
  CHECK_IN_OUTCOMES,
  CYCLE_STATES,
  DELIVERY_STATUSES,
  getCountries,
  REMINDER_KINDS,
  STOP_REASONS,
  TEXT_LIMITS,
} from '@stillwell/domain';

export const STRING = { type: 'string' };
export const INTEGER = { type: 'integer' };
export const BOOLEAN = { type: 'boolean' };
export const TIME = { type: 'string', format: 'date-time' };
export const ID = { type: 'string', pattern: '^[A-Za-z0-9_.:-]{1,64}$' };

export const createEnumSchema = values => ({
  type: typeof values[0],
  enum: values,
});

export const createArraySchema = items => ({ type: 'array', items });

export const createObjectSchema = (requiredFields, optionalFields = {}) => ({
  type: 'object',
  required: Object.keys(requiredFields),
  properties: { ...requiredFields, ...optionalFields },
});

/** Rejects unknown fields, so that a misspelled change is not reported as saved. */
export const createPatchSchema = fields => ({
  ...createObjectSchema({}, fields),
  additionalProperties: false,
});

export const allowNull = schema => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const createTextSchema = field => ({
  type: 'string',
  description: `${TEXT_LIMITS[field].minLength} to ${TEXT_LIMITS[field].maxLength} code points after NFC normalization and trimming`,
});

export const PHONE_INPUT = {
  type: 'string',
  maxLength: 250,
  description: 'E.164, or a number as typed or pasted',
};

export const COUNTRY = {
  ...createEnumSchema(getCountries()),
  description: 'ISO 3166-1 country of a number written without country code',
};

const MAX_UTC_OFFSET_MIN = 18 * 60;

export const DEVICE_LOCALE_FIELDS = {
  timezone: { ...STRING, description: "The name of the device's time zone" },
  utcOffsetMin: {
    ...INTEGER,
    minimum: -MAX_UTC_OFFSET_MIN,
    maximum: MAX_UTC_OFFSET_MIN,
    description:
      'The current offset in minutes east of UTC. Used if the server does not know timezone, or has another offset for it',
  },
  locale: {
    ...STRING,
    pattern: '^[A-Za-z][A-Za-z0-9_-]{1,63}$',
    description: 'BCP 47 tag. An unsupported language gives English',
  },
  hourCycle: createEnumSchema(['h12', 'h23']),
};

export const ID_PARAMS = createObjectSchema({ id: ID });
export const DELIVERY_STATUS = createEnumSchema(DELIVERY_STATUSES);
export const EMPTY_RESPONSE = { 204: { type: 'null' } };

const CYCLE_STATE = createEnumSchema(CYCLE_STATES);

const CYCLE_FIELDS = {
  state: allowNull(CYCLE_STATE),
  stopReason: allowNull(createEnumSchema(STOP_REASONS)),
  lastCheckInAt: allowNull(TIME),
  deadlineAt: allowNull(TIME),
  graceEndsAt: allowNull(TIME),
  snoozeCount: INTEGER,
  pausedUntil: allowNull(TIME),
  reminderSmsAt: allowNull(TIME),
  lastAlertAt: allowNull(TIME),
  alertEndedAt: allowNull(TIME),
  checkInCutoffAt: TIME,
  revision: INTEGER,
  serverTime: TIME,
  stateTransitions: createArraySchema(
    createObjectSchema({ at: TIME, state: CYCLE_STATE }),
  ),
  reminders: createArraySchema(
    createObjectSchema({
      id: STRING,
      at: TIME,
      kind: createEnumSchema(REMINDER_KINDS),
      title: STRING,
      body: STRING,
      snoozeAllowed: BOOLEAN,
    }),
  ),
};

export const CYCLE = createObjectSchema(CYCLE_FIELDS);
export const CYCLE_RESPONSE = { 200: CYCLE };

export const CHECK_IN_RESPONSE = {
  200: createObjectSchema({
    ...CYCLE_FIELDS,
    outcome: {
      ...createEnumSchema(CHECK_IN_OUTCOMES),
      description:
        'counted: the Active cycle runs from this check-in. tooOld: its own deadline has passed. superseded: a later check-in, pause or stop takes precedence',
    },
  }),
};

export const ERROR = createObjectSchema(
  { code: STRING, message: STRING },
  { field: STRING },
);
