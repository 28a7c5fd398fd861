// The part of this directory that the server shares with the app.
export * from './formatter.js';
export * from './languages.js';
export { formatError } from './messages/errors/index.js';
export { FORM_MESSAGES } from './messages/forms.js';
