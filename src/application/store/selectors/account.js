import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '@stillwell/domain';

import { selectStoredList } from '../queryApi.js';

const EMPTY_LIST = [];

const PHASES_BY_STOP_REASON = {
  consentRequired: 'consent',
  setupIncomplete: 'setup',
};

export const selectUser = state => state.account.user;

// Settings stored by an earlier release lack the newer fields until the next sync.
export const selectSettings = createSelector(
  [state => state.account.settings],
  settings => settings && { ...DEFAULT_SETTINGS, ...settings },
);

const createListSelector = path => state =>
  selectStoredList(state, path) ?? EMPTY_LIST;

export const selectContacts = createListSelector('/contacts');
export const selectContactRemovals = createListSelector('/contact-removals');
export const selectEvents = createListSelector('/events');

/** Returns loading, unavailable, signIn, consent, setup or main. */
export const selectPhase = ({ runtime, account }) => {
  if (runtime.isStateLoaded && !account.user) {
    return 'signIn';
  }
  if (!account.user?.id || !account.cycle || !account.settings) {
    return runtime.syncError ? 'unavailable' : 'loading';
  }
  return PHASES_BY_STOP_REASON[account.cycle.stopReason] ?? 'main';
};

/**
 * Returns checkIn, endPauseAndCheckIn, or null where monitoring is known to be
 * off. It reads only stored fields, so it works where other selectors throw.
 */
export const selectFallbackAction = ({ account: { user, cycle } }) => {
  if (!user || cycle?.state === null) {
    return null;
  }
  return cycle?.state === 'Paused' ? 'endPauseAndCheckIn' : 'checkIn';
};
