import Warning from '../../components/Warning.js';
import { useProtectionChecks } from '../../hooks/useProtectionChecks.js';

const findProblem = checks =>
  checks.find(check => check.onFix && !check.isAdvisory);

/**
 * At most one problem of this phone and one of the contacts, so that a user who
 * keeps notifications off still learns that a contact cannot be reached.
 */
const HomeWarning = ({ isMonitoring }) => {
  const { monitoring, reminders, contacts } = useProtectionChecks();
  return [
    isMonitoring ? findProblem(reminders) : monitoring,
    findProblem(contacts),
  ]
    .filter(Boolean)
    .map(check => <Warning key={check.id} {...check} />);
};

export default HomeWarning;
