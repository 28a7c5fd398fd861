export * from './tables/account.js';
export * from './tables/auth.js';
export * from './tables/contacts.js';
export * from './tables/cycle.js';
export * from './tables/sms.js';
