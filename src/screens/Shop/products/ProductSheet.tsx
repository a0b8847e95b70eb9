import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildProductRequests} from '../../../api/products';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {FormPhotoField} from '../../../components/forms/FormPhotoField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {ProductThumbnail} from '../ProductArt';
import {convertToProductDraft, convertToProductValues} from './productValues';
import {TermFields} from './TermFields';
import {VariantFields} from './VariantFields';

interface ProductSheetProps {
  eventId: string;
  /** Absent for a new product. */
  product?: Schemas['Product'];
  onRemove?: (product: Schemas['Product']) => void;
  onSaved?: () => void;
  onClose: () => void;
}

export function ProductSheet({eventId, product, onRemove, onSaved, onClose}: ProductSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: convertToProductValues(product)});
  const [hasOwnTerms, setHasOwnTerms] = useState(
    Boolean(product?.orderDeadline || product?.collectionAddress || product?.collectionTimes),
  );
  const saveProduct = useSaveForm(form, {
    requests: buildProductRequests(eventId),
    recordId: product?.id,
    convertToInput: convertToProductDraft,
  });

  return (
    <FormSheet
      title={t(product ? 'shop.products.editTitle' : 'shop.products.newTitle')}
      form={form}
      submitLabel={t('common.save')}
      secondaryAction={
        product &&
        onRemove && {
          label: t('common.remove'),
          variant: 'danger',
          requiresNetwork: true,
          onPress: () => onRemove(product),
        }
      }
      onSubmit={values => saveProduct(values).then(onSaved)}
      onClose={onClose}>
      <FormPhotoField
        initialUrl={product?.imageUrl}
        renderPhoto={url => <ProductThumbnail imageUrl={url} size={76} />}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('shop.products.name')}
        placeholder={t('shop.products.namePlaceholder')}
      />
      <VariantFields savedVariants={product?.variants ?? []} />
      <FormTextField
        control={form.control}
        name="description"
        label={t('shop.products.description')}
        placeholder={t('shop.products.descriptionPlaceholder')}
        isOptional
      />
      {hasOwnTerms ? (
        <TermFields scope="product" />
      ) : (
        <TextButton
          label={t('shop.products.ownTerms')}
          icon={CalendarClock}
          onPress={() => setHasOwnTerms(true)}
        />
      )}
    </FormSheet>
  );
}
