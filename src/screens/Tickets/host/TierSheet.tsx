import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildTierRequests} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormQuantityField} from '../../../components/forms/FormQuantityField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {FormTextField} from '../../../components/forms/FormTextField';
import {formatNaira, requireKobo} from '../../../utils/money';
import {SalesWindowFields} from './SalesWindowFields';

interface TierSheetProps {
  eventId: string;
  /** Absent for a new tier. */
  tier?: Schemas['TicketTier'];
  onRemove: (tier: Schemas['TicketTier']) => void;
  onClose: () => void;
}

export function TierSheet({eventId, tier, onRemove, onClose}: TierSheetProps) {
  const {t} = useTranslation();
  const isArchived = tier?.status === 'archived';
  const form = useForm({
    defaultValues: {
      name: tier?.name ?? '',
      description: tier?.description ?? '',
      priceKobo: tier ? formatNaira(tier.priceKobo) : '',
      quantity: tier ? String(tier.quantity) : '',
      salesStart: tier?.salesStart ?? '',
      salesEnd: tier?.salesEnd ?? '',
    },
  });
  const saveTier = useSaveForm(form, {
    requests: buildTierRequests(eventId, isArchived ? {isArchived: false} : {}),
    recordId: tier?.id,
    convertToInput: values => ({
      ...values,
      priceKobo: requireKobo(values.priceKobo),
      quantity: Number(values.quantity),
      salesStart: values.salesStart || undefined,
      salesEnd: values.salesEnd || undefined,
    }),
  });

  return (
    <FormSheet
      title={t(tier ? 'tickets.tier.edit' : 'tickets.tier.add')}
      form={form}
      submitLabel={t(isArchived ? 'tickets.tier.restore' : 'common.save')}
      onSubmit={saveTier}
      secondaryAction={
        tier && !isArchived
          ? {
              label: t('common.remove'),
              variant: 'danger',
              requiresNetwork: true,
              onPress: () => onRemove(tier),
            }
          : undefined
      }
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('tickets.tier.name')}
        placeholder={t('tickets.tier.namePlaceholder')}
      />
      <FormAmountField
        control={form.control}
        name="priceKobo"
        label={t('tickets.tier.price')}
        hint={t('tickets.tier.priceHint')}
      />
      <FormQuantityField
        control={form.control}
        name="quantity"
        label={t('tickets.tier.quantity')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('tickets.tier.description')}
        placeholder={t('tickets.tier.descriptionPlaceholder')}
        isOptional
      />
      <SalesWindowFields />
    </FormSheet>
  );
}
