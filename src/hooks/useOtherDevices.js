import { useSelector } from 'react-redux';

import { selectOtherDevices } from '../application/store/selectors/otherDevices.js';
import { useResource } from './useResource.js';

/** Returns `otherDevices`, which is empty until `query` has fetched them. */
export const useOtherDevices = () => ({
  query: useResource('/devices'),
  otherDevices: useSelector(selectOtherDevices) ?? [],
});
