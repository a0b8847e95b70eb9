import {useEffect, useMemo, useState} from 'react';
import {useForm, useFormState, type UseFormProps, type UseFormReturn} from 'react-hook-form';
import {useCurrentUser, useDevice} from '../../context/services';
import {openRememberedGiver} from '../../db/rememberedGiver';

export interface GiverValues {
  displayName: string;
  anonymous: boolean;
  message: string;
}

/** Creates a form that starts with the name and anonymity of the user's previous gift, or the account's name. */
export function useGiverForm<Values extends GiverValues>(
  options: UseFormProps<Values>,
): UseFormReturn<Values> {
  const form = useForm(options);
  const {control, getValues, reset} = form;
  const {storage} = useDevice();
  const user = useCurrentUser();
  // A name that changes later must not reset the form.
  const [accountName] = useState(user.displayName);
  const {isSubmitting} = useFormState({control});
  const record = useMemo(() => openRememberedGiver(storage, user.id), [storage, user.id]);

  useEffect(() => {
    record
      .read()
      .catch(ignoreStorageError)
      .then(giver => reset(values => ({...values, displayName: accountName, ...giver})));
  }, [record, reset, accountName]);

  useEffect(() => {
    if (isSubmitting) {
      const {displayName, anonymous} = getValues();
      record.write({displayName, anonymous}).catch(ignoreStorageError);
    }
  }, [record, getValues, isSubmitting]);

  return form;
}

/** The record only saves typing, so a storage failure must not block a gift. */
function ignoreStorageError(): undefined {}
