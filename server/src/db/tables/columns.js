import { bigint, customType } from 'drizzle-orm/mysql-core';

// Each column names its character set, so the database default has no effect.
const defineStringType =
  characterSet =>
  (length, columnName = '') =>
    customType({
      dataType: () =>
        `varchar(${length}) character set ${characterSet} collate ${characterSet}_bin`,
    })(columnName);
export const ascii = defineStringType('ascii');
export const unicode = defineStringType('utf8mb4');

export const epochMs = () => bigint({ mode: 'number' });
export const uuid = () => ascii(36);
export const digest = () => ascii(43);
export const phoneNumber = () => ascii(24, 'phone_e164');
