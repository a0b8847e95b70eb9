import {StackActions, useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type {PropsWithChildren, ReactNode} from 'react';
import {FormProvider, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  buildAnnouncementRequests,
  useAnnouncementPreview,
  useSmsLength,
} from '../../../api/messages';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {FormError} from '../../../components/forms/FormError';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {Text} from '../../../components/text/Text';
import {i18n} from '../../../locales/i18n';
import {formatDateTime} from '../../../utils/dates';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';
import {toPluralValues} from '../../Guests/guestLabels';
import {ChannelField} from '../ChannelField';
import {MessageField} from '../MessageField';
import {PreviewCard} from '../PreviewCard';
import {AudienceField} from './AudienceField';
import {convertToInput, type MessageValues} from './messageValues';
import {SendTimeField} from './SendTimeField';

const maxMessageLength = 400;
const submitIcons = {send: Send, schedule: Clock, whatsapp: MessageCircle};

interface MessageFormProps {
  eventId: string;
  form: UseFormReturn<MessageValues>;
  /** The scheduled announcement that `form` edits. */
  announcementId?: string;
  header: ReactNode;
}

/** The whole Screen of a new or a scheduled message. */
export function MessageForm({
  eventId,
  form,
  announcementId,
  header,
  children,
}: PropsWithChildren<MessageFormProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {control} = form;
  const [message, audience, segment, channel, sendAt] = useWatch({
    control,
    name: ['message', 'audience', 'segment', 'channel', 'sendAt'],
  });
  const choice = {audience, channel, ...segment};
  const preview = useAnnouncementPreview(eventId, {...choice, message});
  const smsLength = useSmsLength(eventId, {...choice, message: useDebouncedValue(message)}).data;
  const saveMessage = useSaveForm(form, {
    requests: buildAnnouncementRequests(eventId),
    recordId: announcementId,
    convertToInput,
  });

  const submitForm = createSubmitHandler(form, async values => {
    const saved = await saveMessage(values);
    if (saved.channel === 'whatsapp') {
      navigation.dispatch(StackActions.replace('WhatsAppQueue', {eventId, queueId: saved.id}));
      return;
    }
    showSuccessToast(
      saved.status === 'scheduled'
        ? t('messages.compose.scheduled', {time: formatDateTime(saved.sendAt)})
        : t('messages.compose.queued', toPluralValues(saved.reachedCount)),
    );
    navigation.goBack();
  });

  const timing = sendAt ? 'schedule' : 'send';
  const action = channel === 'whatsapp' ? channel : timing;
  const reachedCount = preview.data?.reachedCount;
  const footer = (
    <>
      <OfflineNotice />
      <FormError control={control} />
      <Button
        label={t(
          `messages.compose.submit.${action}`,
          reachedCount ? toPluralValues(reachedCount) : {},
        )}
        icon={submitIcons[action]}
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <FormProvider {...form}>
          <AudienceField eventId={eventId} countByAudience={preview.data?.countByAudience} />
          <View style={styles.channel}>
            <Text weight="semibold">{t('messages.compose.channel')}</Text>
            <ChannelField />
          </View>
          <MessageField
            maxLength={maxMessageLength}
            counter={describeLength(message, channel === 'sms' ? smsLength : undefined)}
          />
          {channel !== 'whatsapp' && <SendTimeField />}
        </FormProvider>
        <PreviewCard
          query={preview}
          channel={channel}
          onSeeWho={reach => navigation.navigate('MessageAudience', {eventId, choice, reach})}
        />
        {action !== 'send' && (
          <Text variant="caption" color="textSecondary" align="center">
            {action === 'whatsapp'
              ? t('messages.compose.whatsAppTiming')
              : t(`messages.compose.laterAudiences.${audience}`)}
          </Text>
        )}
      </ScrollContent>
      <DiscardGuard control={control} />
      {children}
    </Screen>
  );
}

function describeLength(message: string, smsLength?: Schemas['SmsLength']): string {
  return smsLength
    ? i18n.t('messages.compose.smsLength', smsLength)
    : i18n.t('messages.compose.length', {length: message.length, capacity: maxMessageLength});
}

const styles = StyleSheet.create({
  channel: {gap: 6},
});
