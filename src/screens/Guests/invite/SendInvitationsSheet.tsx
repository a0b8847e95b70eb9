import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import {useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildInvitationRequests, useInvitationProgress} from '../../../api/announcements';
import {ApiError} from '../../../api/errors';
import {useEvent} from '../../../api/events';
import type {GuestSegment} from '../../../api/guests';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {useStartInvitationQueue} from '../../../api/whatsAppQueues';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {Notice} from '../../../components/indicators/Notice';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {joinDetails} from '../../../utils/text';
import {describeSegment, toPluralValues} from '../guestLabels';
import {ChannelField} from '../../Messages/ChannelField';

interface SendInvitationsSheetProps {
  eventId: string;
  /** When absent, the sheet invites everyone in `segment` whose invitation is unsent or has failed. */
  guestIds?: string[];
  segment?: GuestSegment;
  onlyFailed?: boolean;
  defaultChannel?: Schemas['MessageChannel'];
  onSent?: () => void;
  onClose: () => void;
}

interface FormValues {
  channel: Schemas['AnnouncementChannel'];
  message: string;
}

export function SendInvitationsSheet({
  eventId,
  guestIds,
  segment = {},
  onlyFailed,
  defaultChannel = 'sms',
  onSent,
  onClose,
}: SendInvitationsSheetProps) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(eventId);
  const {navigate} = useNavigation();
  const event = useEvent(eventId).data;
  const progress = useInvitationProgress(eventId, segment).data;
  const form = useForm<FormValues>({
    values: {channel: defaultChannel, message: event?.invitationMessage ?? ''},
    resetOptions: {keepDirtyValues: true},
  });
  const sendInvitations = useSaveForm(form, {
    requests: buildInvitationRequests(eventId),
    convertToInput: (values): Schemas['SendInvitationsInput'] => ({
      channel: values.channel === 'email' ? 'email' : 'sms',
      message: values.message,
      ...segment,
      guestIds,
      onlyFailed,
    }),
    isEmptyResult: result => result.queuedCount === 0,
  });
  const startQueue = useStartInvitationQueue(eventId);
  const startedQueueId = useRef<string>(undefined);
  const channel = useWatch({control: form.control, name: 'channel'});

  function describeRecipients() {
    if (guestIds) {
      return t('announcements.send.selected', toPluralValues(guestIds.length));
    }
    if (channel === 'whatsapp') {
      return t('announcements.send.everyone');
    }
    if (onlyFailed || !progress) {
      return t(onlyFailed ? 'announcements.send.failed' : 'announcements.send.everyone');
    }
    const count = channel === 'sms' ? progress.unsentWithPhoneCount : progress.unsentWithEmailCount;
    return t(`announcements.send.unsent.${channel}`, toPluralValues(count));
  }

  async function submitInvitations(values: FormValues) {
    if (channel === 'whatsapp') {
      const queue = await startQueue.mutateAsync({message: values.message, ...segment, guestIds});
      startedQueueId.current = queue.id;
      onSent?.();
      return;
    }
    const {queuedCount, unreachableCount} = await sendInvitations(values);
    if (queuedCount === 0) {
      // The sheet stays open with the cause, so the host can choose the other channel.
      throw new ApiError({
        code: 'no_recipients',
        message: t(`announcements.send.nobody.${channel}`),
      });
    }
    showSuccessToast(
      joinDetails(
        t('announcements.send.queued', toPluralValues(queuedCount)),
        unreachableCount > 0 &&
          t('announcements.send.unreachable', toPluralValues(unreachableCount)),
      ),
    );
    onSent?.();
  }

  function finishClosing() {
    onClose();
    if (startedQueueId.current) {
      navigate('WhatsAppQueue', {eventId, queueId: startedQueueId.current});
    }
  }

  return (
    <FormSheet
      title={t('announcements.send.title')}
      form={form}
      submitLabel={t(`announcements.send.submit.${channel}`)}
      onSubmit={submitInvitations}
      onClose={finishClosing}>
      <ChannelField />
      <Notice
        tone="brand"
        icon={Users}
        title={joinDetails(describeSegment(segment, subEvents), describeRecipients())}
        message={t('announcements.send.linkHint')}
      />
      <FormTextField
        control={form.control}
        name="message"
        label={t('announcements.send.message')}
        hint={t(`announcements.send.messageHint.${channel}`)}
        maxLength={500}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
