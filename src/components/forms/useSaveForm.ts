import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useApiMutation} from '../../api/hooks';
import {RecordSaver, type RecordRequests} from '../../api/RecordSaver';
import {useDevice} from '../../context/services';

interface SaveFormOptions<Values, Input, Saved> {
  requests: RecordRequests<Input, Saved>;
  /** The record that the form's default values came from. Without it, the form creates one. */
  recordId?: string;
  /** Converts valid values to the request body. */
  convertToInput: (values: Values) => NoInfer<Input>;
  /** Whether a create made nothing, so that the form may create again. */
  isEmptyResult?: (saved: NoInfer<Saved>) => boolean;
}

/**
 * Returns the function that saves a form's values, for FormSheet or createSubmitHandler.
 * An edit sends only the changed fields, and a create takes effect once.
 */
export function useSaveForm<Values extends FieldValues, Input extends object, Saved>(
  form: UseFormReturn<Values>,
  {requests, recordId, convertToInput, isEmptyResult}: SaveFormOptions<Values, Input, Saved>,
): (values: Values) => Promise<Saved> {
  const {crypto} = useDevice();
  const createSaver = () => new RecordSaver<Input, Saved>(crypto.createUuid());
  const [saver, setSaver] = useState(createSaver);

  const mutation = useApiMutation(async (api, values: Values) => {
    const input = convertToInput(values);
    if (recordId === undefined) {
      const saved = await saver.createRecord(api, requests, input);
      if (isEmptyResult?.(saved)) {
        setSaver(createSaver());
      }
      return saved;
    }
    const savedInput = convertToInput(form.formState.defaultValues as Values);
    return saver.updateRecord(api, requests, recordId, savedInput, input);
  });
  return values => mutation.mutateAsync(values);
}
