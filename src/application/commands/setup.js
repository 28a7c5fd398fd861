import { setDraft } from '../store/slices/drafts.js';
import { requestNotificationPermission } from './notificationSettings.js';
import { submitOperation } from './operations.js';
import { saveSettings } from './settings.js';

/** Saves `settings` and submits the first check-in, which starts monitoring. */
export const completeSetup = settings => async dispatch => {
  await dispatch(saveSettings(settings));
  await dispatch(submitOperation('checkIn'));
  dispatch(setDraft({ name: 'setupValues', value: undefined }));
  await dispatch(requestNotificationPermission());
};
