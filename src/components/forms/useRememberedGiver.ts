import {useEffect, useMemo} from 'react';
import {useFormState, type UseFormReturn} from 'react-hook-form';
import {useCurrentUser, useDevice} from '../../context/services';
import {openRememberedGiver} from '../../db/rememberedGiver';

export interface GiverValues {
  displayName: string;
  anonymous: boolean;
  message: string;
}

/** Starts `form` with the name and anonymity of the user's previous gift, or the account's name. */
export function useRememberedGiver({control, getValues, resetField}: UseFormReturn<GiverValues>) {
  const {storage} = useDevice();
  const {id: userId, displayName: accountName} = useCurrentUser();
  const {isSubmitting} = useFormState({control});
  const record = useMemo(() => openRememberedGiver(storage, userId), [storage, userId]);

  useEffect(() => {
    record
      .read()
      .catch(ignoreStorageError)
      .then(giver => {
        resetField('displayName', {defaultValue: giver?.displayName ?? accountName});
        resetField('anonymous', {defaultValue: giver?.anonymous ?? false});
      });
  }, [record, resetField, accountName]);

  useEffect(() => {
    if (isSubmitting) {
      const {displayName, anonymous} = getValues();
      record.write({displayName, anonymous}).catch(ignoreStorageError);
    }
  }, [record, getValues, isSubmitting]);
}

/** The record only saves typing, so a storage failure must not block a gift. */
function ignoreStorageError(): undefined {}
