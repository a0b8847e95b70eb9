import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useController, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Icon} from '../graphics/Icon';
import {inputPresets} from '../inputs/inputPresets';
import {ListRow} from '../lists/ListRow';
import {TextField} from '../inputs/TextField';
import {Toggle} from '../inputs/Toggle';
import {FormTextField} from './FormTextField';
import type {GiverValues} from './useGiverForm';

export const emptyGiverValues: GiverValues = {displayName: '', anonymous: false, message: ''};

const maxMessageLength = 140;

/** Returns the request fields of a giver. An anonymous gift is sent with neither the name nor `inviteToken`. */
export function selectGiver({displayName, anonymous, message}: GiverValues, inviteToken?: string) {
  return anonymous ? {anonymous, message} : {displayName, anonymous, message, inviteToken};
}

/** The name, anonymity and message of a gift, for a form that has GiverValues. */
export function FormGiverFields<Values extends GiverValues>(props: {form: UseFormReturn<Values>}) {
  // UseFormReturn is invariant in its values, and only the fields of GiverValues are used here.
  const form = props.form as unknown as UseFormReturn<GiverValues>;
  const {control} = form;
  const {t} = useTranslation();
  const anonymous = useController({control, name: 'anonymous'}).field;
  const name = useController({control, name: 'displayName'});
  const message = useWatch({control, name: 'message'});

  const validateMessage = (value: string) =>
    countCodePoints(value) <= maxMessageLength ||
    t('spray.giver.messageTooLong', {max: maxMessageLength});

  return (
    <>
      <TextField
        {...inputPresets.name}
        ref={name.field.ref}
        label={t('spray.giver.name')}
        placeholder={t('spray.giver.anonymousName')}
        value={anonymous.value ? '' : name.field.value}
        readOnly={anonymous.value}
        error={anonymous.value ? undefined : name.fieldState.error?.message}
        onChangeText={name.field.onChange}
      />
      <ListRow
        leading={<Icon icon={VenetianMask} color="textBrand" />}
        title={t('spray.giver.anonymous')}
        caption={t('spray.giver.anonymousHint')}
        action={
          <Toggle
            label={t('spray.giver.anonymous')}
            value={anonymous.value}
            onChange={anonymous.onChange}
          />
        }
      />
      <FormTextField
        control={control}
        name="message"
        rules={{validate: validateMessage}}
        label={t('spray.giver.message')}
        placeholder={t('spray.giver.messagePlaceholder')}
        counter={`${countCodePoints(message)}/${maxMessageLength}`}
        hint={t('spray.giver.boardNote')}
        isOptional
        multiline
      />
    </>
  );
}

/** Counts as the server does. A TextInput's maxLength counts UTF-16 units. */
function countCodePoints(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}
