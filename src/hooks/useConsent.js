import { useResource } from './useResource.js';

export const useConsentQuery = () => useResource('/consent');
