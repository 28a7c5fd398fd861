import { describeError } from '../i18n/messages/errors/index.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Validates `form` and submits it; an error that names a field stands beside it. */
export const useFormSubmit = (form, submit) =>
  useAsyncAction(async () => {
    try {
      await form.handleSubmit(submit)();
    } catch (error) {
      if (!(error.field in form.getValues())) {
        throw error;
      }
      form.setError(
        error.field,
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  });
