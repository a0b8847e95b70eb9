import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FormCollapsedField} from '../../../components/forms/FormCollapsedField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Card} from '../../../components/layout/Card';
import {spacing} from '../../../constants/layout';
import {AnswerFields} from '../../Questions/answers/AnswerFields';

export type BuyerValues = Required<
  Pick<
    Schemas['TicketOrderInput'],
    | 'buyerName'
    | 'buyerPhone'
    | 'payerEmail'
    | 'attendeeNames'
    | 'attendeeContacts'
    | 'attendeeAnswers'
    | 'companyName'
  >
>;

interface BuyerFieldsProps {
  quantity: number;
  questions: Schemas['Question'][];
}

export function BuyerFields({quantity, questions}: BuyerFieldsProps) {
  const {t} = useTranslation();
  const {control} = useFormContext<BuyerValues>();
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
      {quantity > 1 && <SectionHeader title={t('tickets.summary.attendeesHeading')} />}
      {Array.from({length: quantity}, (_, index) => (
        <AttendeeFields key={index} index={index} quantity={quantity} questions={questions} />
      ))}
    </>
  );
}

function AttendeeFields({index, quantity, questions}: BuyerFieldsProps & {index: number}) {
  const {t} = useTranslation();
  const {control} = useFormContext<BuyerValues>();
  const buyerName = useWatch({control, name: 'buyerName'});
  const number = index + 1;
  const fields = (
    <>
      <FormTextField
        control={control}
        name={`attendeeNames.${index}`}
        label={
          quantity > 1 ? t('tickets.summary.attendee', {number}) : t('tickets.summary.onlyAttendee')
        }
        placeholder={buyerName}
        isOptional
        {...inputPresets.name}
      />
      {quantity > 1 && (
        <FormCollapsedField
          control={control}
          name={`attendeeContacts.${index}`}
          expandButton={{
            label: t('tickets.summary.sendPass'),
            accessibilityLabel: t('tickets.summary.sendPassNumbered', {number}),
          }}
          label={t('common.recipient.contact')}
          hint={t('tickets.summary.attendeeContactHint')}
          {...inputPresets.email}
        />
      )}
    </>
  );
  if (questions.length === 0) {
    return fields;
  }
  return (
    <Card style={styles.card}>
      {fields}
      <AnswerFields name={`attendeeAnswers.${index}`} questions={questions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
