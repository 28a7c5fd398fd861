import { useLayoutEffect, useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';

import App from '../../src/App.js';
import { selectLocaleReport } from '../../src/application/store/selectors/locale.js';
import { MAX_TEXT_SCALE } from '../../src/theme.js';
import DevPanel from './panel/DevPanel.js';
import { startSimulator } from './simulator.js';
import { enableTextScaling, setTextScale } from './textScale.js';

const Phone = ({ simulator: { adapters, device, store } }) => {
  const isAppActive = useSyncExternalStore(
    device.subscribe,
    () => device.getState().isAppActive,
  );
  const isTextLarge = useSyncExternalStore(
    device.subscribe,
    () => device.getState().isTextLarge,
  );
  useLayoutEffect(
    () => setTextScale(isTextLarge ? MAX_TEXT_SCALE : 1),
    [isTextLarge],
  );
  const language = useSyncExternalStore(
    store.subscribe,
    () => selectLocaleReport(store.getState()).locale,
  );
  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return isAppActive ? (
    <App store={store} adapters={adapters} />
  ) : (
    <p className="closed-app">The app is closed.</p>
  );
};

enableTextScaling();
startSimulator().then(simulator => {
  createRoot(document.getElementById('phone')).render(
    <Phone simulator={simulator} />,
  );
  createRoot(document.getElementById('panel')).render(
    <DevPanel simulator={simulator} />,
  );
});
