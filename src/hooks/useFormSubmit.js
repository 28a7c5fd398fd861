import { useAsyncAction } from './useAsyncAction.js';

/** Validates `form` and submits it. An error with a `field` is shown by that TextField. */
export const useFormSubmit = (form, submit) =>
  useAsyncAction(async () => {
    try {
      await form.handleSubmit(submit)();
    } catch (error) {
      const { code, field } = error;
      if (!(field in form.getValues())) {
        throw error;
      }
      form.setError(field, { message: code }, { shouldFocus: true });
    }
  });
