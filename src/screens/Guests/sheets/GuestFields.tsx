import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FieldGrid} from '../../../components/forms/FieldGrid';
import {FormTextField} from '../../../components/forms/FormTextField';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {OptionList} from '../../../components/inputs/OptionList';
import {Text} from '../../../components/text/Text';
import {PartySizeField} from './PartySizeField';

export type GuestValues = Required<Omit<Schemas['GuestInput'], 'rsvp' | 'subEventInvitations'>>;

const partySizeLimit = 100;

/** With several `phoneChoices`, the host picks one and can still correct it. */
export function GuestFields({phoneChoices = []}: {phoneChoices?: string[]}) {
  const {t} = useTranslation();
  const {control} = useFormContext<GuestValues>();
  const phone = useController({control, name: 'phone'}).field;
  const maxPartySize = useController({control, name: 'maxPartySize'}).field;
  const phoneOptions = [...new Set(phoneChoices)].map(value => ({value, label: value}));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('guests.form.name')}
        placeholder={t('guests.form.namePlaceholder')}
        {...inputPresets.name}
      />
      {phoneOptions.length > 1 && (
        <View>
          <Text weight="semibold">{t('guests.contacts.chooseNumber')}</Text>
          <OptionList options={phoneOptions} value={phone.value} onChange={phone.onChange} />
        </View>
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('common.contact.phoneLabel')}
        placeholder={t('common.contact.phonePlaceholder')}
        isOptional
        {...inputPresets.phone}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('common.contact.emailLabel')}
        placeholder={t('common.contact.emailPlaceholder')}
        isOptional
        {...inputPresets.email}
      />
      <PartySizeField
        label={t('guests.form.partySize')}
        value={maxPartySize.value}
        max={partySizeLimit}
        onChange={maxPartySize.onChange}
      />
      <FieldGrid>
        <FormTextField
          control={control}
          name="groupName"
          label={t('guests.form.group')}
          placeholder={t('guests.form.groupPlaceholder')}
          isOptional
        />
        <FormTextField
          control={control}
          name="tableLabel"
          label={t('guests.form.table')}
          placeholder={t('guests.form.tablePlaceholder')}
          isOptional
        />
      </FieldGrid>
      <FormTextField
        control={control}
        name="note"
        label={t('guests.form.note')}
        hint={t('guests.form.noteHint')}
        isOptional
        multiline
      />
    </>
  );
}
