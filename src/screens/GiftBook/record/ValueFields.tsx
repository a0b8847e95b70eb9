import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormQuantityField} from '../../../components/forms/FormQuantityField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {spacing} from '../../../constants/layout';
import {formatAmountInput} from '../../../utils/money';
import {useIsLargeText} from '../../../utils/useIsLargeText';
import type {RecordValues} from './useRecordGiftForm';

interface ValueFieldsProps {
  control: Control<RecordValues>;
  /** Runs on the keyboard's Next key. */
  onNext: () => void;
}

/** The amount, or the description and the quantity of an item. */
export function ValueFields({control, onNext}: ValueFieldsProps) {
  const {t} = useTranslation();
  const method = useWatch({control, name: 'method'});
  const isRow = !useIsLargeText();
  const firstFieldProps = {
    autoFocus: true,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  } satisfies TextInputProps;

  if (method !== 'item') {
    return (
      <FormAmountField
        {...firstFieldProps}
        control={control}
        name="amountKobo"
        label={t(method === 'pledge' ? 'pledges.form.amount' : 'giftBook.record.amount')}
        formatInput={formatAmountInput}
        isLarge
      />
    );
  }
  return (
    <View style={[styles.fields, isRow && styles.row]}>
      <View style={isRow && styles.description}>
        <FormTextField
          {...firstFieldProps}
          control={control}
          name="description"
          label={t('giftBook.record.description')}
          placeholder={t('giftBook.record.descriptionPlaceholder')}
          rules={{required: t('giftBook.record.descriptionRequired')}}
        />
      </View>
      <View style={isRow && styles.quantity}>
        <FormQuantityField
          control={control}
          name="quantity"
          label={t('giftBook.record.quantity')}
          selectTextOnFocus
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  row: {flexDirection: 'row'},
  description: {flex: 1},
  quantity: {width: 92},
});
