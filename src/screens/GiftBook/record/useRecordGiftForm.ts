import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildRecordedGiftRequests, useRecorder} from '../../../api/giftBook';
import {buildPledgeRequests} from '../../../api/pledges';
import type {Schemas} from '../../../api/types';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {requireKobo} from '../../../utils/money';
import {summarizePledge} from '../../Pledges/pledgeLabels';
import {convertToPledgeInput, type PledgeValues} from '../../Pledges/pledgeValues';
import {summarizeGift} from '../giftLabels';
import {convertPurpose} from '../purposes';
import type {Giver} from './GiverField';

export interface RecordValues extends Pick<PledgeValues, 'dueAt' | 'phone'> {
  method: Schemas['RecordedGiftMethod'] | 'pledge';
  /** A value of listPurposes. */
  purpose: string;
  amountKobo: string;
  description: string;
  quantity: string;
  giver: Giver;
  note: string;
}

/** The fields that each gift starts without. The method, the purpose and a pledge's date carry over. */
const blankValues = {
  amountKobo: '',
  description: '',
  quantity: '1',
  giver: {name: ''},
  note: '',
  phone: '',
};

export function canPayPledge(method: RecordValues['method']): boolean {
  return method !== 'item' && method !== 'pledge';
}

function convertToInput(
  values: RecordValues,
  method: Schemas['RecordedGiftMethod'],
): Schemas['RecordedGiftInput'] {
  const pledge = canPayPledge(method) && values.giver.pledge;
  return {
    method,
    displayName: values.giver.name,
    guestId: values.giver.guestId,
    note: values.note,
    ...(pledge ? {pledgeId: pledge.id} : convertPurpose(values.purpose)),
    ...(values.method === 'item'
      ? {description: values.description, quantity: Number(values.quantity)}
      : {amountKobo: requireKobo(values.amountKobo)}),
  };
}

function isBlank({amountKobo, description, giver, note, phone}: RecordValues): boolean {
  return [amountKobo, description, giver.name, note, phone].every(text => text.trim() === '');
}

export function useRecordGiftForm(
  eventId: string,
  defaults: Pick<RecordValues, 'method' | 'purpose'>,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useForm<RecordValues>({
    defaultValues: {...blankValues, ...defaults, dueAt: ''},
  });
  const [lastSaved, setLastSaved] = useState<Schemas['Gift'] | Schemas['Pledge']>();
  const [shouldClose, setShouldClose] = useState(false);
  const recordGift = useRecorder(buildRecordedGiftRequests(eventId), setLastSaved);
  const recordPledge = useRecorder(buildPledgeRequests(eventId), setLastSaved);
  const {isSubmitting, isSubmitSuccessful} = form.formState;

  useEffect(() => {
    if (isSubmitSuccessful && !shouldClose) {
      const {method, purpose, dueAt} = form.getValues();
      form.setFocus(method === 'item' ? 'description' : 'amountKobo');
      form.reset({...blankValues, method, purpose, dueAt}, {keepFieldsRef: true});
    }
  }, [form, isSubmitSuccessful, shouldClose]);

  /** Returns the summary of what it saved. */
  async function saveValues(values: RecordValues): Promise<string> {
    return values.method === 'pledge'
      ? summarizePledge(await recordPledge.mutateAsync(convertToPledgeInput(values)))
      : summarizeGift(await recordGift.mutateAsync(convertToInput(values, values.method)));
  }

  const saveAndContinue = createSubmitHandler(form, values => {
    setShouldClose(false);
    return saveValues(values);
  });

  const saveAndClose = createSubmitHandler(form, async values => {
    setShouldClose(true);
    showSuccessToast(t('giftBook.record.saved', {gift: await saveValues(values)}));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return {
    form,
    lastSaved,
    isSubmitting,
    shouldClose,
    saveAndContinue,
    /** The blank form that follows the last gift has nothing to save. */
    finishRecording: () =>
      lastSaved && isBlank(form.getValues()) ? navigation.goBack() : saveAndClose(),
  };
}
