import { createContext, useContext } from 'react';

export const PageViewportContext = createContext(null);

/** Returns the scrolling functions of the enclosing Page, or null outside one. */
export const usePageViewport = () => useContext(PageViewportContext);
