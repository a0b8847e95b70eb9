import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {ApiError, getErrorMessage} from '../../api/errors';
import {scrollToFirstError} from '../layout/ErrorScrollView';
import {waitForUploads} from './useImageUpload';

/**
 * Returns the handler of a form's submit button. It waits for the form's uploads. When `submit`
 * fails, the server's message appears beside the field that it names, or in FormError when the form
 * has no such field. The first error is scrolled into view.
 */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submit: (values: Values) => Promise<unknown>,
): () => Promise<void> {
  const handleSubmit = form.handleSubmit(async () => {
    try {
      await waitForUploads(form.control);
      await submit(form.getValues());
    } catch (error) {
      const fieldNames = error instanceof ApiError ? Object.keys(error.fields) : [];
      const fieldName = (fieldNames as FieldPath<Values>[]).find(
        name => form.getValues(name) !== undefined,
      );
      form.setError(fieldName ?? 'root', {message: getErrorMessage(error)}, {shouldFocus: true});
      scrollToFirstError();
    }
  }, scrollToFirstError);
  return () => handleSubmit();
}
