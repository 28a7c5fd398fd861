import { getUserFormatter } from '../../server/src/lib/formatter.js';

/** Returns the English formatter for the IANA zone `timezone`. */
export const getZoneFormatter = timezone => getUserFormatter({ timezone });
