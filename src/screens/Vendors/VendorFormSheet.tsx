import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ApiError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {buildVendorRequests} from '../../api/vendors';
import {FilterPill} from '../../components/inputs/FilterPill';
import {FieldGrid} from '../../components/forms/FieldGrid';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {FormSheet} from '../../components/forms/FormSheet';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {FormTextField} from '../../components/forms/FormTextField';
import {inputPresets} from '../../components/inputs/inputPresets';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {PillScroller} from '../../components/inputs/PillScroller';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatNaira, parseNaira} from '../../utils/money';
import {suggestedCategories} from './categories';

interface VendorFormSheetProps {
  eventId: string;
  /** Absent for a new vendor. */
  vendor?: Schemas['Vendor'];
  onClose: () => void;
}

function createFormValues(vendor?: Schemas['Vendor']) {
  const {name = '', category = '', contact = '', assignment = '', feeKobo, paidKobo} = vendor ?? {};
  return {
    name,
    category,
    contact,
    assignment,
    fee: feeKobo ? formatNaira(feeKobo) : '',
    paid: paidKobo ? formatNaira(paidKobo) : '',
    confirmOverpayment: false,
  };
}

type VendorValues = ReturnType<typeof createFormValues>;

/** A blank amount is zero. The fields have already refused any other unreadable one. */
function convertToInput({fee, paid, ...details}: VendorValues): Schemas['VendorInput'] {
  return {...details, feeKobo: parseNaira(fee).kobo ?? 0, paidKobo: parseNaira(paid).kobo ?? 0};
}

export function VendorFormSheet({eventId, vendor, onClose}: VendorFormSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: createFormValues(vendor)});
  const saveVendor = useSaveForm(form, {
    requests: buildVendorRequests(eventId),
    recordId: vendor?.id,
    convertToInput,
  });
  const [overpaymentMessage, setOverpaymentMessage] = useState<string>();
  const {control} = form;
  const category = form.watch('category');

  async function submitVendor(values: VendorValues) {
    try {
      await saveVendor(values);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'overpayment') {
        setOverpaymentMessage(error.message);
      }
      throw error;
    }
  }

  function renderOverpaymentDialog(closeSheet: () => void) {
    if (overpaymentMessage === undefined) {
      return null;
    }
    return (
      <ConfirmDialog
        title={t('vendors.overpaymentTitle')}
        message={overpaymentMessage}
        confirmLabel={t('vendors.overpaymentConfirm')}
        sendWrite={() => saveVendor({...form.getValues(), confirmOverpayment: true})}
        onConfirmed={closeSheet}
        onClose={() => setOverpaymentMessage(undefined)}
      />
    );
  }

  return (
    <FormSheet
      title={t(vendor ? 'vendors.edit' : 'vendors.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitVendor}
      renderDialog={renderOverpaymentDialog}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('vendors.form.name')}
        {...inputPresets.name}
      />
      <View style={styles.category}>
        <FormTextField control={control} name="category" label={t('vendors.form.category')} />
        <PillScroller>
          {suggestedCategories.map(({name}) => (
            <FilterPill
              key={name}
              label={name}
              isSelected={name === category}
              onPress={() =>
                form.setValue('category', name, {shouldDirty: true, shouldValidate: true})
              }
            />
          ))}
        </PillScroller>
      </View>
      <FormTextField
        control={control}
        name="contact"
        label={t('vendors.form.contact')}
        placeholder={t('common.contact.phonePlaceholder')}
        autoCapitalize="none"
        isOptional
      />
      <FormTextField
        control={control}
        name="assignment"
        label={t('vendors.form.assignment')}
        placeholder={t('vendors.form.assignmentPlaceholder')}
        isOptional
      />
      <FieldGrid minFieldWidth={160}>
        <FormAmountField control={control} name="fee" label={t('vendors.form.fee')} isOptional />
        <FormAmountField control={control} name="paid" label={t('vendors.form.paid')} isOptional />
      </FieldGrid>
      <Text variant="caption" color="textSecondary">
        {t('vendors.form.note')}
      </Text>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  category: {gap: spacing.xs},
});
