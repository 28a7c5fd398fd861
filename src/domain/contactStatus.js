/**
 * Returns null unless the last finished SMS to an API `contact` failed. Then:
 * - retrying: the gateway was at fault, and the server retries
 * - queued: a newer SMS has no result yet
 * - failed: nothing more is sent until the user acts
 */
export const getContactFailure = ({
  reachable,
  retryPending,
  lastSmsStatus,
}) => {
  if (retryPending) {
    return 'retrying';
  }
  if (lastSmsStatus === 'failed') {
    return 'failed';
  }
  return reachable === false ? 'queued' : null;
};

export const isNoticeDelayed = ({ noticeDelayedUntil }, now) =>
  Date.parse(noticeDelayedUntil) > now;
