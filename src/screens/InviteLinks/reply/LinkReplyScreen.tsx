import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {FormProvider, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSharedInvitation} from '../../../api/inviteLinks';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {CoverThumbnail} from '../../../components/covers/CoverArt';
import {FormContactField} from '../../../components/forms/FormContactField';
import {FormError} from '../../../components/forms/FormError';
import {FormTextField} from '../../../components/forms/FormTextField';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {Notice} from '../../../components/indicators/Notice';
import {FieldError} from '../../../components/inputs/FieldError';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ListRow} from '../../../components/lists/ListRow';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {Text} from '../../../components/text/Text';
import type {ScreenProps} from '../../../navigation/types';
import {formatEventStart} from '../../../utils/subEvents';
import {formatPhone} from '../../../utils/text';
import {CodeTimer} from '../../Auth/CodeTimer';
import {AnswerFields} from '../../Questions/answers/AnswerFields';
import {SessionChoices} from './SessionChoices';
import {useLinkReplyForm} from './useLinkReplyForm';

interface ReplyProps {
  invitation: Schemas['SharedInvitation'];
  rsvp: Schemas['InviteLinkRsvp'];
}

function chooseHint({invitation, rsvp}: ReplyProps) {
  if (rsvp === 'declined') {
    return 'declined';
  }
  if (invitation.needsApproval) {
    return 'approval';
  }
  return invitation.needsTicket ? 'ticket' : 'pass';
}

function formatContact({phone, email = ''}: Schemas['Contact']): string {
  return phone ? formatPhone(phone) : email;
}

export function LinkReplyScreen({route}: ScreenProps<'LinkReply'>) {
  const {token, rsvp} = route.params;
  return (
    <QueryScreen query={useSharedInvitation(token)}>
      {invitation => <LinkReplyForm invitation={invitation} rsvp={rsvp} />}
    </QueryScreen>
  );
}

function LinkReplyForm({invitation, rsvp}: ReplyProps) {
  const {event, maxPartySize} = invitation;
  const {t} = useTranslation();
  const {
    form,
    submitForm,
    questions,
    answerableSubEvents,
    ownContact,
    clearOwnContact,
    pendingCode,
    recordCodeSent,
  } = useLinkReplyForm(invitation, rsvp);
  const {control} = form;
  const partySize = useController({control, name: 'partySize'});
  // Seats can run out while the form is open, and a larger party must then be able to shrink.
  const hasPartyChoice = rsvp === 'accepted' && Math.max(maxPartySize, partySize.field.value) > 1;

  const footer = (
    <>
      <OfflineNotice />
      <FormError control={control} />
      <Button
        label={t('inviteLinks.reply.submit')}
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('inviteLinks.reply.title')} />} footer={footer}>
      <ScrollContent>
        <Card variant="brand" hasRows>
          <ListRow
            leading={<CoverThumbnail branding={event} />}
            title={event.title}
            caption={formatEventStart(event)}
          />
        </Card>
        <View>
          <Text role="heading" variant="displayMedium">
            {t(`inviteLinks.reply.headings.${rsvp}`)}
          </Text>
          <Text color="textSecondary">
            {t(`inviteLinks.reply.hints.${chooseHint({invitation, rsvp})}`)}
          </Text>
        </View>
        <FormTextField
          control={control}
          name="name"
          label={t('inviteLinks.reply.name')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
        />
        {ownContact ? (
          <ListRow
            title={formatContact(ownContact)}
            caption={t('inviteLinks.reply.ownContact')}
            action={
              <TextButton label={t('inviteLinks.reply.changeContact')} onPress={clearOwnContact} />
            }
          />
        ) : (
          <FormContactField control={control} />
        )}
        {hasPartyChoice && (
          <ListRow
            title={t('invitations.partySizeQuestion')}
            caption={t('invitations.partySizeLimit', {count: maxPartySize})}
            action={
              <Stepper
                label={t('invitations.partySize')}
                value={partySize.field.value}
                min={1}
                max={maxPartySize}
                onChange={partySize.field.onChange}
              />
            }
          />
        )}
        <FieldError message={partySize.fieldState.error?.message} />
        <FormProvider {...form}>
          <SessionChoices subEvents={answerableSubEvents} />
          <AnswerFields questions={questions} />
        </FormProvider>
        {pendingCode && (
          <>
            <Notice tone="info" icon={ShieldCheck} title={pendingCode.reason} />
            <FormTextField
              {...inputPresets.integer}
              control={control}
              name="code"
              label={t('auth.code.label')}
              hint={t('inviteLinks.reply.codeSent', {contact: formatContact(pendingCode.contact)})}
              autoComplete="one-time-code"
              autoFocus
            />
            <CodeTimer
              contact={pendingCode.contact}
              sentAt={pendingCode.sentAt}
              onResent={() => recordCodeSent(pendingCode.reason)}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
