import { useResource } from './useResource.js';

export const useOperatorQuery = () => useResource('/operator');
