import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {ApiError, getErrorMessage} from '../../api/errors';

/**
 * Returns the handler of a form's submit button. When `submit` fails, the server's message appears
 * beside the field that it names, or in FormError when the form has no such field.
 */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submit: (values: Values) => Promise<unknown>,
): () => Promise<void> {
  const handleSubmit = form.handleSubmit(async values => {
    try {
      await submit(values);
    } catch (error) {
      const fieldNames = error instanceof ApiError ? Object.keys(error.fields) : [];
      const fieldName = (fieldNames as FieldPath<Values>[]).find(
        name => form.getValues(name) !== undefined,
      );
      form.setError(fieldName ?? 'root', {message: getErrorMessage(error)}, {shouldFocus: true});
    }
  });
  return () => handleSubmit();
}
