import UsersRound from 'lucide-react-native/icons/users-round';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildInviteLinkRequests} from '../../../api/inviteLinks';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {DetailRow} from '../../../components/lists/DetailRow';
import {ApprovalRow} from './ApprovalRow';

const defaultPartyLimit = 2;
const maxPartyLimit = 100;
/** Matches a positive whole number, or nothing. */
const seatLimitPattern = /^\s*([1-9]\d{0,8})?\s*$/;

interface LinkFormSheetProps {
  event: Schemas['Event'];
  /** Without it, the sheet creates a link for a group. */
  link?: Schemas['InviteLink'];
  onClose: () => void;
}

export function LinkFormSheet({event, link, onClose}: LinkFormSheetProps) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {
      groupName: link?.groupName ?? '',
      seatLimit: String(link?.seatLimit ?? ''),
      maxPartySize: link?.maxPartySize ?? defaultPartyLimit,
      requireApproval: link?.requireApproval ?? false,
    },
  });
  const {control} = form;
  const maxPartySize = useController({control, name: 'maxPartySize'}).field;
  const requireApproval = useController({control, name: 'requireApproval'}).field;
  const saveLink = useSaveForm(form, {
    requests: buildInviteLinkRequests(event.id),
    recordId: link?.id,
    convertToInput: values => ({...values, seatLimit: Number(values.seatLimit) || undefined}),
  });
  const editTitle = t(link?.isMain ? 'inviteLinks.limits.title' : 'inviteLinks.actions.edit');

  return (
    <FormSheet
      title={link ? editTitle : t('inviteLinks.groups.add')}
      form={form}
      submitLabel={t(link ? 'common.save' : 'inviteLinks.groups.create')}
      onSubmit={saveLink}
      onClose={onClose}>
      {!link?.isMain && (
        <FormTextField
          control={control}
          name="groupName"
          label={t('inviteLinks.groups.name')}
          placeholder={t('inviteLinks.groups.namePlaceholder')}
          hint={t('inviteLinks.groups.nameHint')}
          rules={{validate: name => name.trim() !== '' || t('inviteLinks.groups.nameError')}}
        />
      )}
      <FormTextField
        {...inputPresets.integer}
        control={control}
        name="seatLimit"
        label={t('inviteLinks.limits.seatLimit')}
        placeholder={t('inviteLinks.limits.noLimit')}
        hint={t('inviteLinks.limits.seatLimitHint')}
        rules={{
          pattern: {value: seatLimitPattern, message: t('inviteLinks.limits.seatLimitError')},
        }}
      />
      <Card variant="muted" hasRows>
        <DividedRows>
          <DetailRow
            icon={UsersRound}
            label={t('inviteLinks.limits.partySize')}
            control={
              <Stepper
                label={t('inviteLinks.limits.partyLimit')}
                value={maxPartySize.value}
                min={1}
                max={maxPartyLimit}
                onChange={maxPartySize.onChange}
              />
            }
          />
          <ApprovalRow
            event={event}
            value={requireApproval.value}
            onChange={requireApproval.onChange}
          />
        </DividedRows>
      </Card>
    </FormSheet>
  );
}
