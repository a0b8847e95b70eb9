import type {ProductDraft} from '../../../api/products';
import type {Schemas} from '../../../api/types';
import {i18n} from '../../../locales/i18n';
import {formatNaira, requireKobo} from '../../../utils/money';
import type {TermValues} from './TermFields';

interface VariantValues {
  /** Not named `id`, which useFieldArray overwrites. */
  variantId?: string;
  name: string;
  priceKobo: string;
  quantity: string;
}

export interface ProductValues extends TermValues {
  name: string;
  description: string;
  imageId: string;
  variants: VariantValues[];
}

export function convertToProductValues(product?: Schemas['Product']): ProductValues {
  const variants = product?.variants
    .filter(variant => !variant.isArchived)
    .map(({id, name, priceKobo, quantity}) => ({
      variantId: id,
      name,
      priceKobo: formatNaira(priceKobo),
      quantity: String(quantity),
    }));
  return {
    name: product?.name ?? '',
    description: product?.description ?? '',
    imageId: product?.imageId ?? '',
    orderDeadline: product?.orderDeadline ?? '',
    collectionAddress: product?.collectionAddress ?? '',
    collectionTimes: product?.collectionTimes ?? '',
    variants: variants ?? [{name: '', priceKobo: '', quantity: ''}],
  };
}

export function convertToProductDraft(values: ProductValues): ProductDraft {
  return {
    ...values,
    orderDeadline: values.orderDeadline || undefined,
    variants: values.variants.map(({variantId, name, priceKobo, quantity}) => ({
      id: variantId,
      name: name.trim(),
      priceKobo: requireKobo(priceKobo),
      quantity: Number(quantity),
    })),
  };
}

/** The server cannot refuse a repeated name, because it reads an added variant's name as an edit of that variant. */
export function validateVariantName(name: string, {variants}: ProductValues): true | string {
  const normalizeName = (value: string) =>
    value.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
  if (variants.length > 1 && name.trim() === '') {
    return i18n.t('shop.variants.nameRequired');
  }
  const matchCount = variants.filter(
    variant => normalizeName(variant.name) === normalizeName(name),
  ).length;
  return matchCount <= 1 || i18n.t('shop.variants.nameRepeated');
}
