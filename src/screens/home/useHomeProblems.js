import { useProtectionChecks } from '../../hooks/useProtectionChecks.js';

const findProblem = checks =>
  checks.find(check => check.onFix && !check.isAdvisory);

/**
 * At most one problem per subject, so that a user who keeps notifications off
 * still learns that a contact cannot be reached.
 */
export const useHomeProblems = isMonitoring => {
  const { monitoring, sync, reminders, contacts } = useProtectionChecks();
  return [[sync], isMonitoring ? reminders : [monitoring], contacts]
    .map(findProblem)
    .filter(Boolean);
};
