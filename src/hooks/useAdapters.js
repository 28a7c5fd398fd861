import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

export const useAdapters = () => useContext(AdaptersContext);
