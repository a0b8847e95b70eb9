import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {ErrorNotice} from '../indicators/Notice';

/** Shows a failed submission that belongs to no field. */
export function FormError<Values extends FieldValues>({control}: {control: Control<Values>}) {
  return <ErrorNotice message={useFormState({control}).errors.root?.message} />;
}
