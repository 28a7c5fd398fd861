import { useState } from 'react';

export const Section = ({ title, children }) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

/** A button that is disabled while its asynchronous `action` runs. */
export const CommandButton = ({ label, action }) => {
  const [{ isRunning, error }, setStatus] = useState({});
  const runAction = () => {
    setStatus({ isRunning: true });
    action().then(
      () => setStatus({}),
      actionError => setStatus({ error: actionError }),
    );
  };
  return (
    <>
      <button disabled={isRunning} onClick={runAction}>
        {label}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
};

export const Checkbox = ({ label, isChecked, onChange }) => (
  <label>
    <input
      type="checkbox"
      checked={isChecked}
      onChange={event => onChange(event.target.checked)}
    />{' '}
    {label}
  </label>
);

/** A choice among `options`, or null for the browser's own setting. */
export const OverrideSelect = ({ label, options, value, onChange }) => (
  <label>
    {label}{' '}
    <select
      aria-label={label}
      value={value ?? ''}
      onChange={event => onChange(event.target.value || null)}
    >
      <option value="">As the browser</option>
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
