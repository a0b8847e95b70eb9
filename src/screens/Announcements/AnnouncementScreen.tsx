import Megaphone from 'lucide-react-native/icons/megaphone';
import {useState} from 'react';
import {FormProvider, useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {buildAnnouncementRequests, useAnnouncements} from '../../api/announcements';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {EventHeader} from '../../components/layout/EventHeader';
import {FilterPill} from '../../components/inputs/FilterPill';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormError} from '../../components/forms/FormError';
import {FormTextField} from '../../components/forms/FormTextField';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {PagedList} from '../../components/lists/PagedList';
import {PillScroller} from '../../components/inputs/PillScroller';
import {Screen} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {showSuccessToast} from '../../components/overlays/Toast';
import {spacing} from '../../constants/layout';
import type {ScreenProps} from '../../navigation/types';
import {formatCount} from '../../utils/text';
import {SegmentPills} from '../Guests/groups/SegmentPills';
import {AnnouncementCard} from './AnnouncementCard';
import {ChannelField} from './ChannelField';

const maxMessageLength = 400;
const audiences = ['all', 'accepted', 'invited', 'checked_in', 'no_show'] as const;

export function AnnouncementScreen({navigation, route}: ScreenProps<'Announcement'>) {
  const {t} = useTranslation();
  const {eventId, suggestedMessage = ''} = route.params;
  const [segment, setSegment] = useState(route.params.segment ?? {});
  const history = useAnnouncements(eventId);
  const form = useForm<Schemas['AnnouncementInput']>({
    defaultValues: {message: suggestedMessage, audience: 'all', channel: 'sms'},
  });
  const sendAnnouncement = useSaveForm(form, {
    requests: buildAnnouncementRequests(eventId),
    convertToInput: values => ({...values, ...segment}),
  });
  const {control} = form;
  const audience = useController({control, name: 'audience'}).field;
  const [message, channel] = useWatch({control, name: ['message', 'channel']});

  const submitAnnouncement = createSubmitHandler(form, async values => {
    const {reachedCount} = await sendAnnouncement(values);
    showSuccessToast(
      t('announcements.queued', {count: reachedCount, total: formatCount(reachedCount)}),
    );
    navigation.goBack();
  });

  const fields = (
    <FormProvider {...form}>
      <FormTextField
        control={control}
        name="message"
        label={t('announcements.message')}
        placeholder={t('announcements.messagePlaceholder')}
        counter={`${message.length}/${maxMessageLength}`}
        rules={{required: t('announcements.messageRequired')}}
        maxLength={maxMessageLength}
        multiline
      />
      <View>
        <Text weight="semibold">{t('announcements.audience')}</Text>
        <PillScroller>
          {audiences.map(value => (
            <FilterPill
              key={value}
              label={t(`announcements.audiences.${value}`)}
              isSelected={value === audience.value}
              onPress={() => audience.onChange(value)}
            />
          ))}
        </PillScroller>
        <SegmentPills eventId={eventId} segment={segment} onChange={setSegment} />
      </View>
      <View style={styles.channel}>
        <Text weight="semibold">{t('announcements.channel')}</Text>
        <ChannelField />
        <Text variant="caption" color="textSecondary">
          {t(`announcements.channelHints.${channel === 'email' ? channel : 'sms'}`)}
        </Text>
      </View>
      <SectionHeader title={t('announcements.history')} />
    </FormProvider>
  );
  const footer = (
    <>
      <FormError control={control} />
      <Button
        label={t('announcements.submit')}
        icon={Megaphone}
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submitAnnouncement}
      />
    </>
  );

  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('announcements.title')} backIcon="close" />}
      footer={footer}>
      <PagedList
        query={history}
        header={fields}
        renderItem={announcement => <AnnouncementCard announcement={announcement} />}
        empty={<Text color="textSecondary">{t('announcements.noHistory')}</Text>}
        skeleton={<Skeleton height={88} />}
        separator="gap"
      />
      <DiscardGuard control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  channel: {gap: 6, marginBottom: spacing.md},
});
