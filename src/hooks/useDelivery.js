import { useResource } from './useResource.js';

export const useDeliveryQuery = id =>
  useResource(`/sms/deliveries/${id}`, ({ status }) => status === 'queued');
