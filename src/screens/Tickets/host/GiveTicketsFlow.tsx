import {useRef, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildComplimentaryRequests} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {OptionList} from '../../../components/inputs/OptionList';
import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {useDevice} from '../../../context/services';
import {formatCount} from '../../../utils/text';

type Tier = Schemas['TicketTier'];
type IssuedTickets = Schemas['ComplimentaryTickets'];

const maxQuantity = 10;

interface GiveTicketsProps {
  /** The tier that is chosen at first. */
  tier: Tier;
  /** The tiers that the host may choose from, if there is a choice. */
  choices?: Tier[];
  eventTitle: string;
  onClose: () => void;
}

/** Issues complimentary tickets, and then offers to share their passes. */
export function GiveTicketsFlow({eventTitle, onClose, ...props}: GiveTicketsProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const [issued, setIssued] = useState<IssuedTickets>();
  if (!issued) {
    return (
      <GiveTicketsSheet {...props} onClose={result => (result ? setIssued(result) : onClose())} />
    );
  }
  const count = issued.tickets.length;
  const name = issued.tickets[0]?.holderName;
  const urls = issued.tickets.map(ticket => ticket.inviteUrl).join('\n');
  return (
    <ConfirmDialog
      title={t('tickets.give.doneTitle', {count})}
      message={t(`tickets.give.${issued.isHolderUnreachable ? 'unsent' : 'sent'}`, {count, name})}
      confirmLabel={t('tickets.give.share', {count})}
      cancelLabel={t('common.done')}
      onConfirmed={() =>
        sharing.shareText(t('tickets.give.shareMessage', {count, title: eventTitle, urls}))
      }
      onClose={onClose}
    />
  );
}

interface GiveTicketsSheetProps extends Pick<GiveTicketsProps, 'tier' | 'choices'> {
  onClose: (issued?: IssuedTickets) => void;
}

function GiveTicketsSheet({tier, choices = [tier], onClose}: GiveTicketsSheetProps) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {tierId: tier.id, name: '', phone: '', email: '', quantity: 1},
  });
  const {control} = form;
  const tierId = useController({control, name: 'tierId'}).field;
  const quantity = useController({control, name: 'quantity'}).field;
  const issued = useRef<IssuedTickets>(undefined);
  const issueTickets = useSaveForm(form, {
    requests: buildComplimentaryRequests(tier.eventId),
    convertToInput: values => values,
  });
  const describeStock = (choice: Tier) =>
    t('tickets.give.left', {
      available: formatCount(choice.quantity - choice.sold - choice.reserved),
    });

  return (
    <FormSheet
      title={t('tickets.give.title')}
      form={form}
      submitLabel={t('tickets.give.submit', {count: quantity.value})}
      onSubmit={async values => {
        issued.current = await issueTickets(values);
      }}
      onClose={() => onClose(issued.current)}>
      {choices.length > 1 && (
        <OptionList
          options={choices.map(choice => ({
            value: choice.id,
            label: choice.name,
            caption: describeStock(choice),
          }))}
          value={tierId.value}
          onChange={tierId.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('tickets.give.name')}
        {...inputPresets.name}
      />
      <Card variant="muted" hasRows>
        <ListRow
          title={t('tickets.title')}
          caption={describeStock(choices.find(choice => choice.id === tierId.value) ?? tier)}
          action={
            <Stepper
              label={t('tickets.title')}
              value={quantity.value}
              min={1}
              max={maxQuantity}
              onChange={quantity.onChange}
            />
          }
        />
      </Card>
      <FormTextField
        control={control}
        name="phone"
        label={t('common.contact.phoneLabel')}
        placeholder={t('common.contact.phonePlaceholder')}
        isOptional
        {...inputPresets.phone}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('common.contact.emailLabel')}
        placeholder={t('common.contact.emailPlaceholder')}
        hint={t('tickets.give.contactHint')}
        isOptional
        {...inputPresets.email}
      />
    </FormSheet>
  );
}
