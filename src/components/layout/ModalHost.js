import {
  createContext,
  Fragment,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Modal } from 'react-native';

const SetEntriesContext = createContext(null);

/** Shows `children` in the ModalHost, where they have the host's contexts. */
export const ModalPortal = props => {
  const id = useId();
  const setEntries = useContext(SetEntriesContext);
  useLayoutEffect(
    () => setEntries(entries => new Map(entries).set(id, props)),
    [setEntries, id, props],
  );
  useLayoutEffect(
    () => () =>
      setEntries(
        entries => new Map([...entries].filter(([key]) => key !== id)),
      ),
    [setEntries, id],
  );
  return null;
};

/**
 * Owns the app's only Modal, which shows the last mounted ModalPortal. iOS can
 * freeze when one Modal unmounts and another mounts in the same commit.
 */
const ModalHost = ({ children }) => {
  const [entries, setEntries] = useState(() => new Map());
  const [id, portal] = [...entries].at(-1) ?? [];
  return (
    <SetEntriesContext value={setEntries}>
      {children}
      {portal && (
        <Modal
          transparent
          aria-label={portal.label}
          onRequestClose={portal.onRequestClose}
        >
          <Fragment key={id}>{portal.children}</Fragment>
        </Modal>
      )}
    </SetEntriesContext>
  );
};

export default ModalHost;
