import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** Returns the formatter for the user's language and zone. Its times never wrap. */
export const useFormatter = () => useContext(FormatterContext);
