import {useRef} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildTierRequests} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormQuantityField} from '../../../components/forms/FormQuantityField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Toggle} from '../../../components/inputs/Toggle';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {formatNaira, requireKobo} from '../../../utils/money';
import {SalesWindowFields} from './SalesWindowFields';

interface TierSheetProps {
  eventId: string;
  /** Absent for a new tier. */
  tier?: Schemas['TicketTier'];
  onRemove: (tier: Schemas['TicketTier']) => void;
  /** Runs after the sheet has closed, when its save has hidden the tier. */
  onHide: (tier: Schemas['TicketTier']) => void;
  onClose: () => void;
}

export function TierSheet({eventId, tier, onRemove, onHide, onClose}: TierSheetProps) {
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
      isHidden: tier?.isHidden ?? false,
    },
  });
  const isHidden = useController({control: form.control, name: 'isHidden'}).field;
  const savedTier = useRef<Schemas['TicketTier']>(undefined);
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

  function finishEditing() {
    onClose();
    if (savedTier.current?.isHidden && !tier?.isHidden) {
      onHide(savedTier.current);
    }
  }

  return (
    <FormSheet
      title={t(tier ? 'tickets.tier.edit' : 'tickets.tier.add')}
      form={form}
      submitLabel={t(isArchived ? 'tickets.tier.restore' : 'common.save')}
      onSubmit={async values => {
        savedTier.current = await saveTier(values);
      }}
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
      onClose={finishEditing}>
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
      <Card variant="muted" hasRows>
        <ListRow
          title={t('tickets.tier.hidden')}
          caption={t('tickets.tier.hiddenCaption')}
          action={
            <Toggle
              label={t('tickets.tier.hidden')}
              value={isHidden.value}
              onChange={isHidden.onChange}
            />
          }
        />
      </Card>
    </FormSheet>
  );
}
