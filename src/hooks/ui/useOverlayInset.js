import { createContext, useContext } from 'react';

export const OverlayInsetContext = createContext(0);

/** Returns the scroll distance that content needs to clear the toast and the offline banner. */
export const useOverlayInset = () => useContext(OverlayInsetContext);
