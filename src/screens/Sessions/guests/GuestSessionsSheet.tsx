import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildGuestInvitationRequests, useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {SelectionMark} from '../../../components/inputs/SelectionMark';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import type {Choice} from '../../../components/overlays/ChoiceSheet';
import {Text} from '../../../components/text/Text';
import {convertSubEventToChoice} from '../sessionLabels';

export function GuestSessionsSheet({
  guest,
  onClose,
}: {
  guest: Schemas['Guest'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(guest.eventId);
  const form = useForm<Schemas['SubEventInvitations']>({
    defaultValues: Object.fromEntries(
      subEvents.map(({id}) => [id, guest.subEventReplies?.[id] !== undefined]),
    ),
  });
  const saveInvitations = useSaveForm(form, {
    requests: buildGuestInvitationRequests(guest.eventId),
    recordId: guest.id,
    convertToInput: values => values,
  });
  return (
    <FormSheet
      title={guest.name}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveInvitations}
      onClose={onClose}>
      <Text color="textSecondary">{t('sessions.guest.hint')}</Text>
      <DividedRows>
        {subEvents.map(subEvent => (
          <InvitationRow key={subEvent.id} {...convertSubEventToChoice(subEvent)} />
        ))}
      </DividedRows>
    </FormSheet>
  );
}

function InvitationRow({value: subEventId, title, caption}: Choice) {
  const {field} = useController<Schemas['SubEventInvitations']>({name: subEventId});
  return (
    <ListRow
      role="checkbox"
      aria-checked={field.value}
      title={title}
      caption={caption}
      leading={<SelectionMark isSelected={field.value} />}
      onPress={() => field.onChange(!field.value)}
    />
  );
}
