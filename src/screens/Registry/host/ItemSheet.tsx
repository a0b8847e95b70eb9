import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildItemRequests} from '../../../api/registry';
import type {Schemas} from '../../../api/types';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormPhotoField} from '../../../components/forms/FormPhotoField';
import {FormQuantityField} from '../../../components/forms/FormQuantityField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {FormTextField} from '../../../components/forms/FormTextField';
import {formatNaira, requireKobo} from '../../../utils/money';
import {ItemImage} from '../ItemImage';
import {buildSheetActions, type EntrySheetProps} from './buildSheetActions';

export function ItemSheet({
  eventId,
  item,
  onRemove,
  onClose,
}: EntrySheetProps & {item?: Schemas['RegistryItem']}) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {
      imageId: item?.imageId ?? '',
      name: item?.name ?? '',
      priceKobo: item ? formatNaira(item.priceKobo) : '',
      quantity: String(item?.quantity ?? 1),
    },
  });
  const saveItem = useSaveForm(form, {
    requests: buildItemRequests(eventId, item?.isArchived ? {isArchived: false} : {}),
    recordId: item?.id,
    convertToInput: values => ({
      ...values,
      priceKobo: requireKobo(values.priceKobo),
      quantity: Number(values.quantity),
    }),
  });

  return (
    <FormSheet
      title={t(item ? 'registry.item.edit' : 'registry.item.add')}
      form={form}
      {...buildSheetActions(item, onRemove)}
      onSubmit={saveItem}
      onClose={onClose}>
      <FormPhotoField initialUrl={item?.imageUrl} renderPhoto={url => <ItemImage url={url} />} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('registry.item.name')}
        placeholder={t('registry.item.namePlaceholder')}
      />
      <FormAmountField control={form.control} name="priceKobo" label={t('registry.item.price')} />
      <FormQuantityField
        control={form.control}
        name="quantity"
        label={t('registry.item.quantity')}
      />
    </FormSheet>
  );
}
