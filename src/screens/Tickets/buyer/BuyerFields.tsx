import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {FormTextField} from '../../../components/forms/FormTextField';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {SectionHeader} from '../../../components/layout/SectionHeader';

export type BuyerValues = Required<
  Pick<Schemas['TicketOrderInput'], 'buyerName' | 'buyerPhone' | 'payerEmail' | 'attendeeNames'>
>;

export function BuyerFields({quantity}: {quantity: number}) {
  const {t} = useTranslation();
  const {control} = useFormContext<BuyerValues>();
  const buyerName = useWatch({control, name: 'buyerName'});
  return (
    <>
      <SectionHeader title={t('tickets.summary.buyerHeading')} />
      <FormTextField
        control={control}
        name="buyerName"
        label={t('tickets.summary.buyerName')}
        {...inputPresets.name}
      />
      <FormTextField
        control={control}
        name="buyerPhone"
        label={t('common.contact.phoneLabel')}
        placeholder={t('common.contact.phonePlaceholder')}
        {...inputPresets.phone}
      />
      <FormTextField
        control={control}
        name="payerEmail"
        label={t('common.contact.emailLabel')}
        placeholder={t('common.contact.emailPlaceholder')}
        hint={t('tickets.summary.contactHint')}
        {...inputPresets.email}
      />
      <SectionHeader title={t('tickets.summary.attendeesHeading')} />
      {Array.from({length: quantity}, (_, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`attendeeNames.${index}`}
          label={t('tickets.summary.attendee', {number: index + 1})}
          placeholder={buyerName}
          isOptional
          {...inputPresets.name}
        />
      ))}
    </>
  );
}
