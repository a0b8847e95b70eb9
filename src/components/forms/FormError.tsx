import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {ErrorNotice} from '../indicators/Notice';
import {ErrorAnchor} from '../layout/ErrorScrollView';

/** Shows a failed submission that belongs to no field. */
export function FormError<Values extends FieldValues>({control}: {control: Control<Values>}) {
  const message = useFormState({control}).errors.root?.message;
  if (!message) {
    return null;
  }
  return (
    <ErrorAnchor>
      <ErrorNotice message={message} />
    </ErrorAnchor>
  );
}
