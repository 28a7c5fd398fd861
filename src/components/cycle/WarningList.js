import Warning from '../feedback/Warning.js';

/** `problems` are failed checks from useProtectionChecks. */
const WarningList = ({ problems }) =>
  problems.map(({ key, ...problem }) => <Warning key={key} {...problem} />);

export default WarningList;
