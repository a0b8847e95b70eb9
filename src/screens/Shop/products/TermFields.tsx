import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/forms/FormTextField';
import {SelectField} from '../../../components/inputs/SelectField';
import {DateTimeSheet} from '../../../components/overlays/DateTimeSheet';
import {Text} from '../../../components/text/Text';
import {convertToWat, formatDateTime} from '../../../utils/dates';

export interface TermValues {
  /** An RFC 3339 time, or empty. */
  orderDeadline: string;
  collectionAddress: string;
  collectionTimes: string;
}

/** The deadline and collection details of a shop, or a product's overrides of them, inside a FormProvider. */
export function TermFields({scope}: {scope: 'shop' | 'product'}) {
  const {t} = useTranslation();
  const {control} = useFormContext<TermValues>();
  const {field: deadline, fieldState} = useController({control, name: 'orderDeadline'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('shop.terms.orderDeadline')}
        value={
          deadline.value
            ? formatDateTime(deadline.value)
            : t(`shop.terms.placeholders.${scope}.orderDeadline`)
        }
        icon={Calendar}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {deadline.value ? (
        <Text variant="caption" color="textSecondary">
          {t('shop.terms.deadlineHint')}
        </Text>
      ) : null}
      <FormTextField
        control={control}
        name="collectionAddress"
        label={t('shop.terms.collectionAddress')}
        placeholder={t(`shop.terms.placeholders.${scope}.collectionAddress`)}
        isOptional
      />
      <FormTextField
        control={control}
        name="collectionTimes"
        label={t('shop.terms.collectionTimes')}
        placeholder={t(`shop.terms.placeholders.${scope}.collectionTimes`)}
        hint={t('shop.terms.collectionHint')}
        isOptional
      />
      {isSheetOpen && (
        <DateTimeSheet
          title={t('shop.terms.orderDeadline')}
          value={deadline.value || suggestDeadline()}
          onChange={deadline.onChange}
          onRemove={deadline.value ? () => deadline.onChange('') : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Returns 11:59 PM in West Africa Time, one week from now. */
function suggestDeadline(): string {
  const date = convertToWat(Date.now());
  date.setDate(date.getDate() + 7);
  return new Date(date.setHours(23, 59, 0, 0)).toISOString();
}
