import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRecordGift} from '../../../api/giftBook';
import type {Schemas} from '../../../api/types';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {requireKobo} from '../../../utils/money';
import {summarizeGift} from '../giftLabels';
import {convertPurpose} from '../purposes';
import type {Giver} from './GiverField';

export interface RecordValues {
  method: Schemas['RecordedGiftMethod'];
  /** A value of listPurposes. */
  purpose: string;
  amountKobo: string;
  description: string;
  quantity: string;
  giver: Giver;
  note: string;
}

/** The fields that each gift starts without. The method and the purpose carry over. */
const blankValues = {amountKobo: '', description: '', quantity: '1', giver: {name: ''}, note: ''};

function convertToInput(values: RecordValues): Schemas['RecordedGiftInput'] {
  return {
    method: values.method,
    displayName: values.giver.name,
    guestId: values.giver.guestId,
    note: values.note,
    ...convertPurpose(values.purpose),
    ...(values.method === 'item'
      ? {description: values.description, quantity: Number(values.quantity)}
      : {amountKobo: requireKobo(values.amountKobo)}),
  };
}

function isBlank({amountKobo, description, giver, note}: RecordValues): boolean {
  return [amountKobo, description, giver.name, note].every(text => text.trim() === '');
}

export function useRecordGiftForm(eventId: string, defaultPurpose: string) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useForm<RecordValues>({
    defaultValues: {...blankValues, method: 'cash', purpose: defaultPurpose},
  });
  const [lastGift, setLastGift] = useState<Schemas['Gift']>();
  const [shouldClose, setShouldClose] = useState(false);
  const recordGift = useRecordGift(eventId, setLastGift);
  const {isSubmitting, isSubmitSuccessful} = form.formState;

  useEffect(() => {
    if (isSubmitSuccessful && !shouldClose) {
      const {method, purpose} = form.getValues();
      form.setFocus(method === 'item' ? 'description' : 'amountKobo');
      form.reset({...blankValues, method, purpose}, {keepFieldsRef: true});
    }
  }, [form, isSubmitSuccessful, shouldClose]);

  const saveAndContinue = createSubmitHandler(form, values => {
    setShouldClose(false);
    return recordGift.mutateAsync(convertToInput(values));
  });

  const saveAndClose = createSubmitHandler(form, async values => {
    setShouldClose(true);
    const gift = await recordGift.mutateAsync(convertToInput(values));
    showSuccessToast(t('giftBook.record.saved', {gift: summarizeGift(gift)}));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return {
    form,
    lastGift,
    isSubmitting,
    shouldClose,
    saveAndContinue,
    /** The blank form that follows the last gift has nothing to save. */
    finishRecording: () =>
      lastGift && isBlank(form.getValues()) ? navigation.goBack() : saveAndClose(),
  };
}
