import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useFieldArray, useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {FieldGrid} from '../../../components/forms/FieldGrid';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormQuantityField} from '../../../components/forms/FormQuantityField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {FieldError} from '../../../components/inputs/FieldError';
import {Card} from '../../../components/layout/Card';
import {spacing} from '../../../constants/layout';
import {formatAmountInput} from '../../../utils/money';
import {formatCount} from '../../../utils/text';
import {validateVariantName, type ProductValues} from './productValues';

const maxVariantCount = 30;

/** A price and a stock for an only variant without a name, and otherwise a card for each variant. */
export function VariantFields({savedVariants}: {savedVariants: Schemas['ProductVariant'][]}) {
  const {t} = useTranslation();
  const {control, getValues} = useFormContext<ProductValues>();
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'variants',
    rules: {required: true},
  });
  const {errors} = useFormState({control, name: 'variants'});
  const hasNames = fields.length > 1 || Boolean(fields[0]?.name);
  const getSoldCount = (variantId?: string) =>
    savedVariants.find(({id}) => id === variantId)?.sold ?? 0;

  function addVariant() {
    const priceKobo = getValues(`variants.${fields.length - 1}.priceKobo`);
    append({name: '', priceKobo, quantity: ''}, {shouldFocus: false});
  }

  return (
    <>
      {fields.map(({id, variantId}, index) => {
        const stockFields = (
          <PriceAndStockFields key={id} index={index} soldCount={getSoldCount(variantId)} />
        );
        if (!hasNames) {
          return stockFields;
        }
        return (
          <Card key={id} variant="muted" style={styles.card}>
            <NameField
              index={index}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
            {stockFields}
          </Card>
        );
      })}
      <FieldError message={errors.variants?.message} />
      {fields.length < maxVariantCount && (
        <Button
          label={t(hasNames ? 'shop.variants.addAnother' : 'shop.variants.add')}
          icon={Plus}
          variant="tonal"
          size="small"
          onPress={addVariant}
        />
      )}
    </>
  );
}

function NameField({index, onRemove}: {index: number; onRemove?: () => void}) {
  const {t} = useTranslation();
  const {control} = useFormContext<ProductValues>();
  const number = index + 1;
  return (
    <View style={styles.nameRow}>
      <View style={styles.name}>
        <FormTextField
          control={control}
          name={`variants.${index}.name`}
          rules={{validate: validateVariantName}}
          label={t('shop.variants.name', {number})}
          placeholder={t('shop.variants.namePlaceholder')}
        />
      </View>
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton icon={Trash} label={t('shop.variants.remove', {number})} onPress={onRemove} />
        </View>
      )}
    </View>
  );
}

function PriceAndStockFields({index, soldCount}: {index: number; soldCount: number}) {
  const {t} = useTranslation();
  const {control} = useFormContext<ProductValues>();
  return (
    <FieldGrid minFieldWidth={115}>
      <FormAmountField
        control={control}
        name={`variants.${index}.priceKobo`}
        label={t('shop.variants.price')}
        formatInput={formatAmountInput}
      />
      <FormQuantityField
        control={control}
        name={`variants.${index}.quantity`}
        label={t('shop.variants.quantity')}
        hint={
          soldCount > 0 ? t('shop.variants.soldHint', {total: formatCount(soldCount)}) : undefined
        }
      />
    </FieldGrid>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  nameRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  name: {flex: 1},
  // Centres the button on the input, below the field's label.
  removeButton: {marginTop: 30},
});
