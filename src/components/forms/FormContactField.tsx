import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {inputPresets} from '../inputs/inputPresets';
import {PhoneField} from '../inputs/PhoneField';
import {SegmentedControl} from '../inputs/SegmentedControl';
import {FormTextField} from './FormTextField';

export interface ContactValues {
  channel: 'phone' | 'email';
  phone: string;
  email: string;
}

export const emptyContactValues: ContactValues = {channel: 'phone', phone: '', email: ''};

export function selectContact(values: ContactValues): Schemas['Contact'] {
  return {[values.channel]: values[values.channel].trim()};
}

interface FormContactFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  onSubmit?: () => void;
}

/** A choice between a phone number and an email address, for a form that has ContactValues. */
export function FormContactField<Values extends ContactValues>({
  control,
  onSubmit,
}: FormContactFieldProps<Values>) {
  type Name = FieldPathByValue<Values, string>;
  const {t} = useTranslation();
  const channel = useController({control, name: 'channel' as Name}).field;
  const phone = useController({control, name: 'phone' as Name});

  function changeChannel(value: string) {
    if (value !== channel.value) {
      channel.onChange(value);
      phone.field.onChange(''); // PhoneField forgets its country when it unmounts.
    }
  }

  return (
    <>
      <SegmentedControl<string>
        options={[
          {value: 'phone', label: t('common.contact.phone')},
          {value: 'email', label: t('common.contact.email')},
        ]}
        value={channel.value}
        onChange={changeChannel}
      />
      {channel.value === 'phone' ? (
        <PhoneField
          defaultValue={phone.field.value}
          onChange={phone.field.onChange}
          error={phone.fieldState.error?.message}
          onSubmit={onSubmit}
        />
      ) : (
        <FormTextField
          control={control}
          name={'email' as Name}
          label={t('common.contact.emailLabel')}
          placeholder={t('common.contact.emailPlaceholder')}
          onSubmitEditing={onSubmit}
          {...inputPresets.email}
        />
      )}
    </>
  );
}
