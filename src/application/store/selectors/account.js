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
 * Returns checkIn, endPauseAndCheckIn, or null unless monitoring is on or the
 * stored state was unreadable. It works where other selectors throw.
 */
export const selectFallbackAction = ({ account: { user, cycle } }) => {
  if (!cycle?.state && user?.id !== null) {
    return null;
  }
  return cycle?.state === 'Paused' ? 'endPauseAndCheckIn' : 'checkIn';
};
