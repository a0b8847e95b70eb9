import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FormTextField} from '../../../components/forms/FormTextField';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Card} from '../../../components/layout/Card';
import {spacing} from '../../../constants/layout';
import {AnswerFields} from '../../Questions/answers/AnswerFields';

export type BuyerValues = Required<
  Pick<
    Schemas['TicketOrderInput'],
    'buyerName' | 'buyerPhone' | 'payerEmail' | 'attendeeNames' | 'attendeeAnswers'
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
      <SectionHeader title={t('tickets.summary.attendeesHeading')} />
      {Array.from({length: quantity}, (_, index) => (
        <AttendeeFields key={index} index={index} questions={questions} />
      ))}
    </>
  );
}

function AttendeeFields({index, questions}: {index: number; questions: Schemas['Question'][]}) {
  const {t} = useTranslation();
  const {control} = useFormContext<BuyerValues>();
  const buyerName = useWatch({control, name: 'buyerName'});
  const nameField = (
    <FormTextField
      control={control}
      name={`attendeeNames.${index}`}
      label={t('tickets.summary.attendee', {number: index + 1})}
      placeholder={buyerName}
      isOptional
      {...inputPresets.name}
    />
  );
  if (questions.length === 0) {
    return nameField;
  }
  return (
    <Card style={styles.card}>
      {nameField}
      <AnswerFields name={`attendeeAnswers.${index}`} questions={questions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
