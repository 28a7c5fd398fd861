import { createAction } from '@reduxjs/toolkit';

/** The root reducer merges the payload, stored slices by name, before any slice sees this. */
export const restoreState = createAction('restoreState');
