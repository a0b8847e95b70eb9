import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildGuestChangeRequests} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {OptionList} from '../../../components/inputs/OptionList';
import {AnswerFields} from '../../Questions/answers/AnswerFields';
import {fillAnswers, selectAnswerChanges} from '../../Questions/answers/answerValues';
import {useGuestQuestions} from '../../Questions/host/GuestAnswers';
import {SessionReplyFields} from '../../Sessions/guests/SessionReplyFields';
import {PartySizeField} from './PartySizeField';

const replies = [
  {value: 'accepted', icon: Check},
  {value: 'declined', icon: X},
  {value: 'invited', icon: Clock},
] as const;

function hasAcceptance(
  rsvp: Schemas['Rsvp'],
  subEventReplies?: Schemas['SubEventReplies'],
): boolean {
  return subEventReplies
    ? Object.values(subEventReplies).includes('accepted')
    : rsvp === 'accepted';
}

export function ReplySheet({guest, onClose}: {guest: Schemas['Guest']; onClose: () => void}) {
  const {t} = useTranslation();
  const questions = useGuestQuestions(guest);
  const form = useForm({
    defaultValues: {
      rsvp: guest.rsvp,
      subEventReplies: guest.subEventReplies,
      partySize: guest.rsvp === 'accepted' ? guest.partySize : guest.maxPartySize,
      answers: fillAnswers(questions, guest.answers),
    },
  });
  const saveReply = useSaveForm(form, {
    requests: buildGuestChangeRequests(guest.eventId),
    recordId: guest.id,
    convertToInput: values => {
      const reply = values.subEventReplies
        ? {subEventReplies: values.subEventReplies}
        : {rsvp: values.rsvp};
      const answers = selectAnswerChanges(values.answers, [guest.answers ?? {}]);
      return hasAcceptance(values.rsvp, values.subEventReplies)
        ? {...reply, partySize: values.partySize, answers}
        : reply;
    },
  });
  const rsvp = useController({control: form.control, name: 'rsvp'}).field;
  const partySize = useController({control: form.control, name: 'partySize'}).field;
  const subEventReplies = useController({control: form.control, name: 'subEventReplies'}).field;
  const isAccepted = hasAcceptance(rsvp.value, subEventReplies.value);

  return (
    <FormSheet
      title={guest.name}
      form={form}
      submitLabel={t('guests.reply.save')}
      onSubmit={saveReply}
      onClose={onClose}>
      {subEventReplies.value ? (
        <SessionReplyFields
          eventId={guest.eventId}
          replies={subEventReplies.value}
          onChange={subEventReplies.onChange}
        />
      ) : (
        <OptionList<Schemas['Rsvp']>
          options={replies.map(reply => ({...reply, label: t(`guests.reply.${reply.value}`)}))}
          value={rsvp.value}
          onChange={rsvp.onChange}
        />
      )}
      {isAccepted && guest.maxPartySize > 1 && (
        <PartySizeField
          label={t('guests.reply.partySize')}
          value={partySize.value}
          max={guest.maxPartySize}
          onChange={partySize.onChange}
        />
      )}
      {isAccepted && <AnswerFields questions={questions} />}
    </FormSheet>
  );
}
