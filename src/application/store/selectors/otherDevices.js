import { createSelector } from '@reduxjs/toolkit';

import { createResourceSelector } from '../queryApi.js';

/** The account's other devices, latest use first; undefined until fetched. */
export const selectOtherDevices = createSelector(
  [createResourceSelector('/devices')],
  devices => devices?.filter(({ isCurrent }) => !isCurrent),
);
