import { useWatch } from 'react-hook-form';

import { useSettings } from './useStoreState.js';

/** Returns the settings as they would be with the form `control` saved. */
export const useFormSettings = control => ({
  ...useSettings(),
  ...useWatch({ control }),
});
