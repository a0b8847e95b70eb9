import {useEffect, useMemo, useState} from 'react';
import {useForm, useFormState, type UseFormProps, type UseFormReturn} from 'react-hook-form';
import {useCurrentUser, useDevice} from '../../context/services';
import {openRememberedGiver} from '../../db/rememberedGiver';

export interface GiverValues {
  displayName: string;
  anonymous: boolean;
  message: string;
}

/** Creates a form that starts with the name and anonymity of the user's previous gift, or else `guestName` or the account's. */
export function useGiverForm<Values extends GiverValues>(
  options: UseFormProps<Values>,
  guestName?: string,
): UseFormReturn<Values> {
  const form = useForm(options);
  const {control, getValues, reset, watch} = form;
  const {storage} = useDevice();
  const user = useCurrentUser();
  // A name that changes later must not reset the form.
  const [suggestedName] = useState(guestName ?? user.displayName);
  const {isSubmitting} = useFormState({control});
  const record = useMemo(() => openRememberedGiver(storage, user.id), [storage, user.id]);

  useEffect(() => {
    record
      .read()
      .catch(ignoreStorageError)
      .then(giver =>
        reset(values => ({...values, ...giver, displayName: giver?.displayName || suggestedName})),
      );
  }, [record, reset, suggestedName]);

  useEffect(() => {
    function rememberGiver() {
      const {displayName, anonymous} = getValues();
      record.write({displayName, anonymous}).catch(ignoreStorageError);
    }

    if (isSubmitting) {
      rememberGiver();
    }
    // A giver who leaves during a pause must not come back to a form that publishes their name.
    return watch((_values, {name}) => name === 'anonymous' && rememberGiver()).unsubscribe;
  }, [record, getValues, watch, isSubmitting]);

  return form;
}

/** The record only saves typing, so a storage failure must not block a gift. */
function ignoreStorageError(): undefined {}
