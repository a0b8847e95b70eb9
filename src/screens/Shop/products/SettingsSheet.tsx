import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildShopSettingsRequests} from '../../../api/products';
import type {Schemas} from '../../../api/types';
import {FormQuantityField} from '../../../components/forms/FormQuantityField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {Toggle} from '../../../components/inputs/Toggle';
import {ListRow} from '../../../components/lists/ListRow';
import {TermFields, type TermValues} from './TermFields';

interface SettingsValues extends TermValues {
  allowsPartPayment: boolean;
  minPaymentPercent: string;
}

interface SettingsSheetProps {
  eventId: string;
  settings: Schemas['ShopSettings'];
  onClose: () => void;
}

export function SettingsSheet({eventId, settings, onClose}: SettingsSheetProps) {
  const {t} = useTranslation();
  const form = useForm<SettingsValues>({
    defaultValues: {
      orderDeadline: settings.orderDeadline ?? '',
      collectionAddress: settings.collectionAddress,
      collectionTimes: settings.collectionTimes,
      allowsPartPayment: settings.allowsPartPayment,
      minPaymentPercent: String(settings.minPaymentPercent),
    },
  });
  const partPayment = useController({control: form.control, name: 'allowsPartPayment'}).field;
  const saveSettings = useSaveForm(form, {
    requests: buildShopSettingsRequests(),
    recordId: eventId,
    convertToInput: values => ({
      ...values,
      orderDeadline: values.orderDeadline || undefined,
      minPaymentPercent: values.allowsPartPayment ? Number(values.minPaymentPercent) : undefined,
    }),
  });

  return (
    <FormSheet
      title={t('shop.settings.title')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveSettings}
      onClose={onClose}>
      <TermFields scope="shop" />
      <ListRow
        title={t('shop.settings.allowPartPayment')}
        caption={t('shop.settings.partPaymentHint')}
        action={
          <Toggle
            label={t('shop.settings.allowPartPayment')}
            value={partPayment.value}
            onChange={partPayment.onChange}
          />
        }
      />
      {partPayment.value && (
        <FormQuantityField
          control={form.control}
          name="minPaymentPercent"
          label={t('shop.settings.minPaymentPercent')}
          hint={t('shop.settings.minPaymentHint')}
        />
      )}
    </FormSheet>
  );
}
