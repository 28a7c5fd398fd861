import { formatError } from '../i18n/messages/errors/index.js';
import { useFormatter } from './ui/useFormatter.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Validates `form` and submits it. An error with a `field` is shown at that field. */
export const useFormSubmit = (form, submit) => {
  const formatter = useFormatter();
  return useAsyncAction(async () => {
    try {
      await form.handleSubmit(submit)();
    } catch (error) {
      if (!(error.field in form.getValues())) {
        throw error;
      }
      form.setError(
        error.field,
        { message: formatError(error, formatter) },
        { shouldFocus: true },
      );
    }
  });
};
