const { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat } = Intl;

/** Reduces the global Intl to the members that Hermes implements. */
export const installHermesIntl = () => {
  global.Intl = { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat };
};
